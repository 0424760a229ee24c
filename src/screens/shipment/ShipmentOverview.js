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
      <Row top>
        <Tile
          label={t('Hand-off')}
          icon="swap-horizontal"
          disabled={!job.downloaded}
          onPress={open('HandOff')}
        />
        <Tile
          label={t('Paperwork')}
          icon="file-sign"
          style={styles.longWord}
          onPress={open('ShipmentPaperwork')}
        />
        <Tile label={t('Pass work')} icon="qrcode" onPress={open('PassWork')} />
        {source !== 'training' && (
          <Tile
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
  // The other labels can break between words.
  longWord: { minWidth: 86 },
});

export default ShipmentOverview;
