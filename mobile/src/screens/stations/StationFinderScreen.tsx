import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EmptyState, QueryContent, StaleDataBanner } from '@/components/common';
import { FinderControls } from '@/components/stations/FinderControls';
import { FinderSheet } from '@/components/stations/FinderSheet';
import { LocationNotice } from '@/components/stations/LocationNotice';
import { StationList } from '@/components/stations/StationList';
import { StationListSkeleton } from '@/components/stations/StationListSkeleton';
import { StationMap } from '@/components/stations/StationMap';
import { useDevicePosition } from '@/hooks/location/useDevicePosition';
import { useStationFinder } from '@/hooks/stations/useStationFinder';
import { useAdapters } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/types';
import type { StationResult } from '@/utils/stations/stationResults';

const COLLAPSED_HEIGHT_RATIO = 0.5;

export function StationFinderScreen({ navigation, route }: ScreenProps<'StationFinder'>) {
  const { t } = useTranslation(['stations', 'common']);
  const { map } = useAdapters();
  const frame = useSafeAreaFrame();
  const { status, position, requestPosition } = useDevicePosition();
  const finder = useStationFinder(route.params?.filter ?? 'all', position);
  const { filter, searchText, query, selectedIndex, selectStation, updateCriteria } = finder;
  const [controlsHeight, setControlsHeight] = useState(0);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();

  // Until the permission is known, the list would flash in alphabetical order.
  const isChecking = status === 'checking';
  const results = isChecking ? [] : finder.results;
  const isLoading = isChecking || (!query.data && query.fetchStatus === 'fetching');
  const isEmpty = results.length === 0 && !isLoading;
  const isListPrimary =
    !map.isAvailable || isEmpty || status === 'denied' || status === 'servicesDisabled';
  const hasLocationNotice = !isChecking && status !== 'found' && finder.isAlphabetical && !isEmpty;

  useFocusEffect(
    useCallback(() => {
      if (!isExpandedByUser) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsExpandedByUser(false);
        return true;
      });
      return () => subscription.remove();
    }, [isExpandedByUser]),
  );

  const openStation = useCallback(
    (result: StationResult) => {
      Keyboard.dismiss();
      selectStation(result.station.id);
      navigation.navigate('StationDetail', result);
    },
    [navigation, selectStation],
  );

  function setSheetExpanded(isExpanded: boolean) {
    if (!isExpanded) Keyboard.dismiss();
    setIsExpandedByUser(isExpanded);
  }

  function getSheetTitle(): string {
    if (searchText) return t('sheet.matches', { count: results.length });
    if (isChecking) return t('title');
    return t(position ? 'sheet.nearest' : 'sheet.alphabetical');
  }

  function getEmptyAction() {
    if (filter !== 'all') {
      return { label: t('empty.showAll'), onPress: () => updateCriteria({ filter: 'all' }) };
    }
    if (searchText) return undefined;
    return { label: t('common:actions.checkAgain'), onPress: query.refetch };
  }

  const emptyState = (
    <QueryContent query={query} skeleton={<StationListSkeleton />}>
      {() => (
        <EmptyState
          icon="map-search-outline"
          title={t('empty.title')}
          message={t(searchText ? 'empty.searchMessage' : 'empty.message')}
          action={getEmptyAction()}
        />
      )}
    </QueryContent>
  );

  return (
    <View style={styles.screen}>
      <StationMap
        results={results}
        selectedIndex={selectedIndex}
        firstVisibleIndex={firstVisibleIndex}
        focusPoints={finder.focusPoints}
        position={position}
        isLocating={status === 'locating'}
        insets={{ top: controlsHeight, bottom: frame.height * COLLAPSED_HEIGHT_RATIO }}
        onSelect={selectStation}
        onLocate={() => {
          selectStation(undefined);
          void requestPosition();
        }}
      />
      <View onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}>
        <FinderControls
          filter={filter}
          onFilterChange={(value) => updateCriteria({ filter: value })}
          onSearch={(value) => updateCriteria({ searchText: value })}
          onSearchFocus={() => setSheetExpanded(true)}
        />
      </View>
      <FinderSheet
        title={getSheetTitle()}
        collapsedHeight={frame.height * COLLAPSED_HEIGHT_RATIO}
        expandedHeight={frame.height - controlsHeight}
        isExpanded={isExpandedByUser ?? isListPrimary}
        onExpandedChange={setSheetExpanded}
      >
        <StaleDataBanner query={query} />
        <StationList
          // New criteria start at the top of the list.
          key={`${filter} ${searchText}`}
          results={results}
          selectedIndex={selectedIndex}
          notice={
            hasLocationNotice && <LocationNotice status={status} onRequest={requestPosition} />
          }
          emptyState={isChecking ? <StationListSkeleton /> : emptyState}
          onOpen={openStation}
          onRefresh={query.refetch}
          onFirstVisibleIndexChange={setFirstVisibleIndex}
        />
      </FinderSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
