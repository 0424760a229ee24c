import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  LinkButton,
  List,
  ListRow,
  Screen,
  Sheet,
  TagSticker,
} from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { phrase } from '../../domain/documents/phrase';
import { sayInAppLanguage } from '../../domain/documents/speaker';
import { plural, t } from '../../domain/language';
import { isClosed } from '../../domain/orders/statuses';
import { capitalised } from '../../domain/strings';
import { tagsOfRun } from '../../domain/tags/gaps';
import { runLabel, runLength, sortByTag } from '../../domain/tags/labels';
import { findByCode } from '../../domain/tags/lookup';
import {
  listStandingVoids,
  rollsOfJob,
  tallyRoll,
} from '../../domain/tags/tally';
import { translateVoidReason } from '../../domain/tags/translate';
import { restoreItems } from '../../store/actions/items';
import { restoreVoidedTag, voidSkippedTags } from '../../store/actions/tags';
import { useWorkspace } from '../../store/workspace';
import { colors, space } from '../../theme';
import withJob from '../withJob';
import TallyCard from './TallyCard';
import VoidReasons from './VoidReasons';

const listRows = job =>
  rollsOfJob(job).flatMap(roll => {
    const tally = tallyRoll(job, roll);
    return [
      { kind: 'roll', id: roll.id, tally },
      ...tally.gaps.map(run => ({
        kind: 'gap',
        id: `${roll.id}/${run.firstNo}`,
        roll,
        run,
      })),
      ...sortByTag(
        listStandingVoids(job).filter(voided => voided.tagRollId === roll.id),
      ).map(voided => ({ kind: 'void', id: voided.id, roll, voided })),
    ];
  });

const TagTallyScreen = ({ navigation, job }) => {
  const workspace = useWorkspace();
  const [gap, setGap] = useState(null);
  const rows = useMemo(() => listRows(job), [job]);
  const shipmentId = job.shipment.id;

  const isOpen = !isClosed(job.shipment);

  const voidGap = async reason => {
    const tags = tagsOfRun(gap.roll, gap.run);
    await voidSkippedTags(workspace, shipmentId, tags, reason);
    setGap(null);
  };

  const renderRoll = ({ tally }) => (
    <View style={styles.roll}>
      <TallyCard tally={tally} />
    </View>
  );

  const renderGap = ({ roll, run }) => (
    <ListRow
      icon="help-circle-outline"
      color={colors.warning}
      title={runLabel(roll, run)}
      subtitle={plural(
        runLength(run),
        '{count} number unaccounted for',
        '{count} numbers unaccounted for',
      )}
      action={
        isOpen && (
          <LinkButton
            label={t('Void')}
            aria-label={t('Void {tags}', { tags: runLabel(roll, run) })}
            onPress={() => setGap({ roll, run })}
          />
        )
      }
    />
  );

  const renderVoid = ({ roll, voided }) => (
    <ListRow
      left={<TagSticker voided label={voided.tagLabel} colour={roll.colour} />}
      title={capitalised(sayInAppLanguage(phrase('cell.void')))}
      subtitle={
        voided.itemName
          ? t('{name} was deleted: {reason}', {
              name: translateItemName(voided.itemName),
              reason: translateVoidReason(voided.reason),
            })
          : translateVoidReason(voided.reason)
      }
      action={
        // A retagged item's old number must go on finding it.
        isOpen &&
        !findByCode(job, voided.tagLabel).item && (
          <LinkButton
            label={t('Restore')}
            aria-label={t('Restore {tag}', { tag: voided.tagLabel })}
            onPress={() =>
              voided.itemName
                ? restoreItems(workspace, shipmentId, [voided.id])
                : restoreVoidedTag(workspace, shipmentId, voided.id)
            }
          />
        )
      }
    />
  );

  const renderers = { roll: renderRoll, gap: renderGap, void: renderVoid };

  return (
    <Screen title={t('Tag tally')} scroll={false} onBack={navigation.goBack}>
      <List
        data={rows}
        getItemType={row => row.kind}
        renderItem={({ item: row }) => renderers[row.kind](row)}
        empty={
          <EmptyState
            icon="tag-outline"
            title={t('No tag roll yet')}
            message={t(
              'Choose a roll on the shipment, and its numbers are counted here.',
            )}
          />
        }
      />
      {gap && (
        <Sheet
          visible
          title={t('Why void {tags}?', { tags: runLabel(gap.roll, gap.run) })}
          onClose={() => setGap(null)}
        >
          <VoidReasons onVoid={voidGap} />
        </Sheet>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  roll: { paddingVertical: space.sm },
});

export default withJob(TagTallyScreen);
