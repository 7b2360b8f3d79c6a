import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ListGroup, SectionLabel, Text } from '@/components/common';
import { HELP_SECTION_IDS, HELP_TEXT_VALUES } from '@/config/supportContent';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme';

import { ExpandableRow } from './ExpandableRow';

/** The bundled help, which needs no network. */
export function HelpSections() {
  const { t } = useTranslation('support');
  const isCompactLayout = useIsCompactLayout();
  return (
    <>
      <SectionLabel>{t('helpHeading')}</SectionLabel>
      <ListGroup>
        {HELP_SECTION_IDS.map((id) => (
          <ExpandableRow key={id} title={t(`help.${id}.title`, HELP_TEXT_VALUES)}>
            {t(`help.${id}.steps`, { ...HELP_TEXT_VALUES, returnObjects: true }).map(
              (step, index) => (
                <View key={step} style={isCompactLayout ? styles.stackedStep : styles.step}>
                  <View style={styles.stepNumber}>
                    <Chip label={String(index + 1)} tint="violet" />
                  </View>
                  <Text style={styles.stepText}>{step}</Text>
                </View>
              ),
            )}
          </ExpandableRow>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  stackedStep: { alignItems: 'flex-start' },
  stepNumber: { minWidth: 28, alignItems: 'center' },
  stepText: { flexShrink: 1, maxWidth: '100%' },
});
