import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandGradient, Icon, IconButton, Text, Touchable } from '@/components/common';
import { HELPLINES } from '@/config/helplines';
import { createStyles, fonts, GUTTER, radius, sizes, spacing } from '@/theme';
import { callNumber } from '@/utils/links';

interface HomeHeroProps {
  onOpenMenu: () => void;
}

/** Height of the hero that the tip-off card covers. */
export const HERO_OVERLAP = 44;

export function HomeHero({ onOpenMenu }: HomeHeroProps) {
  const { t } = useTranslation(['home', 'common']);
  const styles = useStyles();
  const callLabel = t('common:callNumber', { number: HELPLINES.police });

  return (
    <BrandGradient style={styles.hero}>
      <View style={styles.topBar}>
        <IconButton icon="menu" label={t('openMenu')} color="onBrand" onPress={onOpenMenu} />
        <Text variant="display" color="onBrand" style={styles.wordmark}>
          {t('common:appName')}
        </Text>
        <Touchable
          label={callLabel}
          onPress={() => callNumber(HELPLINES.police)}
          style={styles.callButton}
        >
          <Icon name="phone" size={16} color="emergency" />
          <Text
            variant="control"
            color="emergency"
            maxFontSizeMultiplier={1.4}
            style={styles.callLabel}
          >
            {callLabel}
          </Text>
        </Touchable>
      </View>
      <Text role="heading" variant="display" color="onBrand">
        {t('headline')}
      </Text>
    </BrandGradient>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    gap: spacing.lg,
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: HERO_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  topBar: { flexDirection: 'row', alignItems: 'center', marginLeft: -14 },
  wordmark: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm, fontSize: 22 },
  callButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.onBrand,
  },
  callLabel: { flexShrink: 1, fontFamily: fonts.bold },
}));
