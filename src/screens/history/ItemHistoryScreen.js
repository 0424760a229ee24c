import { View } from 'react-native';
import {
  Card,
  EmptyState,
  ListRow,
  PillFooter,
  Screen,
  TagSticker,
} from '../../components';
import { translateRoomName } from '../../domain/catalog/translate';
import { describeItemName } from '../../domain/custody/checkOff/wording';
import { itemTimeline } from '../../domain/custody';
import { listPhotos } from '../../domain/inventory/photos';
import { t } from '../../domain/language';
import PhotoStrip from '../damage/PhotoStrip';
import ItemNotes from '../notices/ItemNotes';
import ItemRemarks from '../paperwork/ItemRemarks';
import withJob from '../withJob';
import HistoryStep from './HistoryStep';
import WhereItIs from './WhereItIs';

const ItemHistoryScreen = ({ job, navigation, route, onEdit }) => {
  const item = job.contents.get('items', route.params.itemId);
  if (!item) {
    return (
      <Screen title={t('History')} onBack={navigation.goBack}>
        <EmptyState title={t('This item is not on this phone')} />
      </Screen>
    );
  }
  const steps = itemTimeline(job, item.id);
  const photos = listPhotos(job, item.id);
  const colour = job.directory.get('tagRolls', item.tagRollId)?.colour;
  const facts = [
    translateRoomName(item.room),
    item.formerTags.length > 0 &&
      t('Was {tags}', { tags: item.formerTags.join(', ') }),
    item.deleted && t('Removed from the inventory'),
  ];

  return (
    <Screen
      title={t('History · {tag}', { tag: item.tagLabel })}
      onBack={navigation.goBack}
      footer={
        <PillFooter
          secondary={{
            label: t('Earlier values'),
            onPress: () =>
              navigation.navigate('EditHistory', {
                shipmentId: item.shipmentId,
                itemId: item.id,
              }),
          }}
          primary={onEdit && { label: t('Edit item'), onPress: onEdit }}
        />
      }
    >
      <Card>
        <ListRow
          plain
          title={describeItemName(item)}
          subtitle={facts.filter(Boolean).join(' · ')}
          left={<TagSticker large label={item.tagLabel} colour={colour} />}
        />
        {photos.length > 0 && <PhotoStrip photos={photos} />}
      </Card>
      <WhereItIs job={job} item={item} />
      <ItemNotes job={job} item={item} />
      <Card>
        <View>
          {steps.map((step, index) => (
            <HistoryStep
              key={step.key}
              job={job}
              item={item}
              step={step}
              isLast={index === steps.length - 1}
            />
          ))}
        </View>
      </Card>
      <ItemRemarks job={job} itemId={item.id} />
    </Screen>
  );
};

export default withJob(ItemHistoryScreen);
