import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCoaching } from '../../domain/coaching';
import {
  getRecoveryLevel,
  listBenchInsights,
  RECOVERY_TEXTS,
  type BenchInsight,
} from '../../domain/recovery';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Numeral } from '../../ui/stat';
import { Text } from '../../ui/text';
import { RADIUS, SPACING } from '../../ui/tokens';
import type { GameDetail } from './game-gate';
import { RecoveryChart } from './recovery-chart';
import { formatDrop, RECOVERY_COLORS } from './recovery-style';
import { MoreButton, SectionCard } from './section-card';

const TITLE = 'Recovery on the bench';
/** A fixed count, so that a long game opens as fast as a short one. */
const PREVIEW_ROW_COUNT = 3;

function InsightRow({ shiftNumber, dropBpm, verdict }: BenchInsight): ReactNode {
  const spokenDrop = dropBpm === null ? '' : `, down ${dropBpm} bpm`;
  return (
    <View
      accessible
      aria-label={`After shift ${shiftNumber}: ${RECOVERY_TEXTS[verdict]}${spokenDrop}`}
      style={styles.row}
    >
      <View style={styles.fill}>
        <Text variant="bodyStrong">{RECOVERY_TEXTS[verdict]}</Text>
        <Text variant="caption">{`After shift ${shiftNumber}`}</Text>
      </View>
      {dropBpm === null ? (
        <Numeral variant="numeralSmall" color="textSecondary" value={formatDrop(dropBpm)} />
      ) : (
        <Numeral
          variant="numeralSmall"
          color={RECOVERY_COLORS[getRecoveryLevel(dropBpm)]}
          value={formatDrop(dropBpm)}
          unit="bpm"
        />
      )}
    </View>
  );
}

export function RecoveryCard({ detail: { game, shifts } }: { detail: GameDetail }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const insights = useMemo(() => listBenchInsights(shifts), [shifts]);
  const coaching = createCoaching(shifts, game.targetShiftSec);
  if (!coaching) {
    const caption =
      game.summary.maxHr === null
        ? 'No heart rate was recorded. Allow heart rate on your watch, and wear it snug against your skin.'
        : 'This needs a heart rate 60 s after a shift, and no rest in this game had one.';
    return <SectionCard title={TITLE} caption={caption} />;
  }
  return (
    <SectionCard title={TITLE} caption={coaching.summary}>
      {insights.length > 1 && <RecoveryChart insights={insights} />}
      <Card background="surfaceElevated" style={styles.tips}>
        {coaching.tips.map((tip) => (
          <View key={tip} style={styles.tip}>
            <Icon icon={Lightbulb} size={20} color="primary" />
            <Text style={styles.fill}>{tip}</Text>
          </View>
        ))}
      </Card>
      {(isExpanded ? insights : insights.slice(0, PREVIEW_ROW_COUNT)).map((insight) => (
        <InsightRow key={insight.shiftNumber} {...insight} />
      ))}
      {insights.length > PREVIEW_ROW_COUNT && (
        <MoreButton
          label={isExpanded ? 'Show fewer' : `Show all ${insights.length} rests`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tips: { borderRadius: RADIUS.control, padding: SPACING.md },
  tip: { flexDirection: 'row', gap: SPACING.md },
});
