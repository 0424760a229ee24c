import { View } from 'react-native';
import {
  Card,
  EmptyState,
  ListRow,
  PillFooter,
  Screen,
  TagSticker,
} from '../../components';
import { pieceName } from '../../domain/custody/checkOff/wording';
import { itemTimeline } from '../../domain/custody';
import { photosOf } from '../../domain/inventory/photos';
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
      <Screen title="History" onBack={navigation.goBack}>
        <EmptyState title="This item is not on this phone" />
      </Screen>
    );
  }
  const steps = itemTimeline(job, item.id);
  const photos = photosOf(job, item.id);
  const colour = job.directory.get('tagRolls', item.tagRollId)?.colour;
  const facts = [
    item.room,
    item.formerTags.length > 0 && `Was ${item.formerTags.join(', ')}`,
    item.deleted && 'Removed from the inventory',
  ];

  return (
    <Screen
      title={`History · ${item.tagLabel}`}
      onBack={navigation.goBack}
      footer={
        <PillFooter
          secondary={{
            label: 'Earlier values',
            onPress: () =>
              navigation.navigate('EditHistory', {
                shipmentId: item.shipmentId,
                itemId: item.id,
              }),
          }}
          primary={onEdit && { label: 'Edit item', onPress: onEdit }}
        />
      }
    >
      <Card>
        <ListRow
          plain
          title={pieceName(item)}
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
