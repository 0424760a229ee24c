import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Tile } from '../../components';
import { t } from '../../domain/language';
import { space } from '../../theme';
import LikelyPairNotices from '../joining/LikelyPairNotices';
import RollClashNotices from '../tags/RollClashNotices';
import RollSheet from '../tags/RollSheet';
import TagSheet from '../tags/TagSheet';
import DownloadState from './DownloadState';
import RollCard from './RollCard';
import ShipmentFacts from './ShipmentFacts';
import ShipmentNotices from './ShipmentNotices';

const ShipmentOverview = ({ job, download }) => {
  const navigation = useNavigation();
  const [choosingRoll, setChoosingRoll] = useState(false);
  const [retagging, setRetagging] = useState(null);
  const { id: shipmentId, source } = job.shipment;
  const open = route => () => navigation.navigate(route, { shipmentId });

  return (
    <View style={styles.overview}>
      <DownloadState job={job} download={download} />
      <RollClashNotices job={job} />
      <ShipmentNotices job={job} onRetag={setRetagging} />
      <LikelyPairNotices job={job} />
      <ShipmentFacts job={job} />
      <RollCard job={job} onPress={() => setChoosingRoll(true)} />
      <Row top wrap>
        <Tile
          style={styles.tile}
          label={t('Hand-off')}
          icon="swap-horizontal"
          disabled={!job.downloaded}
          onPress={open('HandOff')}
        />
        <Tile
          style={styles.tile}
          label={t('Paperwork')}
          icon="file-sign"

          onPress={open('ShipmentPaperwork')}
        />
        <Tile
          style={styles.tile}
          label={t('Pass work')}
          icon="qrcode"
          onPress={open('PassWork')}
        />
        {source !== 'training' && (
          <Tile
            style={styles.tile}
            label={t('Link load')}
            icon="link-variant"
            onPress={open('LinkLoad')}
          />
        )}
      </Row>
      <RollSheet
        job={job}
        visible={choosingRoll}
        onClose={() => setChoosingRoll(false)}
      />
      <TagSheet
        job={job}
        visible={retagging !== null}
        item={retagging}
        onClose={() => setRetagging(null)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: space.sm },
  // A tile moves to the next row before a word of its label would break.
  tile: { flex: 0, flexGrow: 1, flexBasis: 'auto' },
});

export default ShipmentOverview;
