import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { ListCell } from '../../components/list/ListCell';
import { SummaryRow } from '../../components/list/SummaryRow';
import { getFieldLabel } from '../../lib/forms/fieldLabels';
import type { Translations } from '../../lib/i18n/en';
import { createThemedStyles, useTheme } from '../../lib/theme/theme';
import { BAR_MAX_FONT_SCALE, radii } from '../../lib/theme/tokens';

const BADGE_SIZE = 36;

export interface GuideItem {
  fieldName: keyof Translations['guide']['instruction'];
  symbol?: string;
  icon?: IconName;
}

interface GuideListProps {
  items: GuideItem[];
  isReversed: boolean;
}

export function GuideList({ items, isReversed }: GuideListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View>
      {items.map(({ fieldName, symbol, icon }, index) => (
        <ListCell key={fieldName} index={index} itemCount={items.length}>
          <SummaryRow
            title={getFieldLabel(fieldName, isReversed, t)}
            detail={t(`guide.instruction.${fieldName}`)}
            leading={
              <View style={styles.badge}>
                {icon ? (
                  <Icon name={icon} color={colors.accent} />
                ) : (
                  <AppText
                    weight="semibold"
                    color={colors.accent}
                    maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                  >
                    {symbol}
                  </AppText>
                )}
              </View>
            }
          />
        </ListCell>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.accentContainer,
  },
}));
