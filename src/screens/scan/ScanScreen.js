import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ListRow, Scanner, Screen, TrainingContext } from '../../components';
import { t } from '../../domain/language';
import { isClosed } from '../../domain/orders/statuses';
import { isFrame } from '../../domain/passing/frames';
import { identifyCode } from '../../domain/tags/scan';
import { holdShipment } from '../../store/actions/jobs';
import { useRememberedShipmentId } from '../../store/currentShipment';
import { useDirectory, useUser, useWorkspace } from '../../store/workspace';
import { shipmentTitle } from '../shipment/shipmentTitle';
import ScanResult from './ScanResult';
import ShipmentChooser from './ShipmentChooser';

const ScanScreen = ({ navigation }) => {
  const workspace = useWorkspace();
  const directory = useDirectory();
  const user = useUser();
  const isFocused = useIsFocused();
  const [currentId, setCurrentId] = useRememberedShipmentId();
  // `{ code? }` while the user is asked which shipment.
  const [asking, setAsking] = useState(null);
  const [result, setResult] = useState(null);
  const stored = directory.get('shipments', currentId);
  const current = stored && !stored.deleted ? stored : null;

  // The job may change while another screen is in front.
  useFocusEffect(useCallback(() => () => setResult(null), []));

  const follow = async (code, shipmentId) => {
    if (isFrame(code)) {
      navigation.navigate('GetWork');
      return;
    }
    const job = shipmentId ? await workspace.loadJob(shipmentId) : null;
    const found = identifyCode({ directory, job, user }, code);
    setResult(null);
    if (!found) {
      setAsking({ code });
    } else if (found.shipment) {
      navigation.navigate('Shipment', { shipmentId: found.shipment.id });
    } else if (found.item && !found.otherItems) {
      const itemId = found.item.id;
      navigation.navigate('ItemEditor', { shipmentId, itemId, scanned: code });
    } else {
      setResult({
        ...found,
        shipmentId,
        code,
        downloaded: job.downloaded,
        closed: isClosed(job.shipment),
      });
    }
  };

  const choose = async shipment => {
    setAsking(null);
    setResult(null);
    setCurrentId(shipment.id);
    await holdShipment(workspace, shipment);
    if (asking.code) {
      await follow(asking.code, shipment.id);
    }
  };

  return (
    <TrainingContext value={current?.source === 'training'}>
      <Screen
        title={t('Scan')}
        scroll={false}
        actions={[
          {
            icon: 'cellphone-arrow-down',
            label: t('Get a colleague’s work'),
            onPress: () => navigation.navigate('GetWork'),
          },
        ]}
      >
        <ListRow
          chevron
          icon="truck-outline"
          title={current ? shipmentTitle(current) : t('Which shipment?')}
          subtitle={
            current
              ? t('Change shipment')
              : t('Choose one, or scan its barcode')
          }
          onPress={() => setAsking({})}
        />
        <Scanner
          active={isFocused}
          paused={asking !== null}
          caption={t('Point at a tag or a shipment’s barcode')}
          onCode={code => follow(code, current?.id)}
        >
          {result && <ScanResult result={result} />}
        </Scanner>
        {asking && (
          <ShipmentChooser
            code={asking.code}
            onChoose={choose}
            onClose={() => setAsking(null)}
          />
        )}
      </Screen>
    </TrainingContext>
  );
};

export default ScanScreen;
