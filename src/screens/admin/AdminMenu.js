import { Card, ListRow, SectionHeading } from '../../components';
import { english, t } from '../../domain/language';

const entries = [
  ['Attention', 'alert-outline', english('Needs attention')],
  ['Carrier', 'domain', english('Carrier details')],
  ['Crew', 'account-multiple-outline', english('Crew')],
  ['HandIns', 'tray-arrow-down', english('Handed-in work')],
  ['DeletedOrders', 'delete-restore', english('Deleted orders')],
  ['Import', 'file-upload-outline', english('Import')],
  [
    'Report',
    'file-chart-outline',
    english('Shipment report'),
    english('Also items, cartons, and damage and loss'),
  ],
  ['Keys', 'key-outline', english('Load app keys')],
];

const AdminMenu = ({ onOpen }) => (
  <>
    <SectionHeading title={t('Run your carrier')} />
    <Card flush>
      {entries.map(([route, icon, title, subtitle]) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(title)}
          subtitle={subtitle && t(subtitle)}
          label={t(title)}
          chevron
          onPress={() => onOpen(route)}
        />
      ))}
    </Card>
  </>
);

export default AdminMenu;
