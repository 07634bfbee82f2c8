import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BalanceGauge } from './BalanceGauge';
import { spacing } from '../../theme/tokens';
import { formatNumber, formatSignedNumber } from '../../utils/numbers';
import { AppText, Caption } from '../common/AppText';
import { RowGroup } from '../common/Card';
import { FactRow } from '../common/FactList';
import { Figure } from '../common/Figure';
import { Grid } from '../common/Grid';

const GAUGE_SIZE = 168;

export function BalanceCard({ balance }) {
  const { t } = useTranslation();
  const optionalNames = ['carriedOver', 'adjustments'].filter((name) => balance[name] !== 0);

  return (
    <RowGroup>
      <View style={styles.summary}>
        <View style={styles.gauge}>
          <BalanceGauge balance={balance} size={GAUGE_SIZE}>
            <AppText variant="gauge" allowFontScaling={false}>
              {formatNumber(balance.available)}
            </AppText>
            <Caption maxFontSizeMultiplier={1.2}>{t('vacation.gaugeLabel')}</Caption>
          </BalanceGauge>
        </View>
        <Grid columnCount={3} minColumnWidth={100}>
          {['entitlement', 'taken', 'pending'].map((name) => (
            <Figure
              key={name}
              value={balance[name]}
              label={t(`vacation.lines.${name}`)}
              isCentered
            />
          ))}
        </Grid>
      </View>
      {optionalNames.map((name) => (
        <FactRow
          key={name}
          label={t(`vacation.lines.${name}`)}
          value={formatSignedNumber(balance[name])}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.md },
  gauge: { alignItems: 'center', paddingTop: spacing.sm },
});
