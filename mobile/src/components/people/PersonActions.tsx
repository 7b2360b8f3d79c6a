import type { PersonOfInterest } from '@qapha/api-types';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/components/common';
import { PhoneNumberRow } from '@/components/content/PhoneNumberRow';
import { callNumber } from '@/utils/links';
import { preventLineBreaks } from '@/utils/text';

interface PersonActionsProps {
  person: PersonOfInterest;
}

export function PersonActions({ person }: PersonActionsProps) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const [isChoosingNumber, setIsChoosingNumber] = useState(false);
  const [firstPhone, secondPhone] = person.stationPhones;

  return (
    <>
      <Button
        label={t('detail.submitInformation')}
        icon="shield-lock-outline"
        onPress={() =>
          navigation.navigate('TipOffForm', { category: 'personOfInterest', personId: person.id })
        }
      />
      {firstPhone !== undefined && (
        <Button
          label={t('detail.callStation')}
          icon="phone"
          variant="tonal"
          onPress={() => (secondPhone ? setIsChoosingNumber(true) : callNumber(firstPhone))}
          isCompact
        />
      )}
      <Sheet
        isVisible={isChoosingNumber}
        title={person.stationName}
        onClose={() => setIsChoosingNumber(false)}
      >
        <Text color="textSecondary">
          {t('detail.quoteCase', { caseNumber: preventLineBreaks(person.caseNumber) })}
        </Text>
        <View>
          {person.stationPhones.map((phoneNumber) => (
            <PhoneNumberRow key={phoneNumber} phoneNumber={phoneNumber} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
