import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Card, OptionRow, Screen, Text } from '@/components/common';
import { useServices } from '@/hooks/useServices';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { spacing } from '@/theme';
import { showSaveError } from '@/utils/saveError';

export function LanguageScreen() {
  const { t } = useTranslation('language');
  const { languageStore } = useServices();
  const { deviceLanguage, selectedLanguage, selectLanguage } = useStore(languageStore);

  return (
    <Screen title={t('title')}>
      <Card>
        <View role="radiogroup" aria-label={t('title')} style={styles.options}>
          <OptionRow
            label={t('followDevice')}
            description={LANGUAGE_NAMES[deviceLanguage]}
            isSelected={selectedLanguage === null}
            onPress={() => selectLanguage(null).catch(showSaveError)}
          />
          {LANGUAGES.map((language) => (
            <OptionRow
              key={language}
              label={LANGUAGE_NAMES[language]}
              isSelected={selectedLanguage === language}
              onPress={() => selectLanguage(language).catch(showSaveError)}
            />
          ))}
        </View>
      </Card>
      <Banner icon="translate" title={t('notice.title')} message={t('notice.message')} />
      <Text variant="secondary">{t('staffContent')}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { margin: -spacing.sm },
});
