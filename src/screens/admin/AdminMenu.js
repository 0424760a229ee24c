import { Card, ListRow, SectionHeading } from '../../components';

const entries = [
  ['Attention', 'alert-outline', 'Needs attention'],
  ['Carrier', 'domain', 'Carrier details'],
  ['Crew', 'account-multiple-outline', 'Crew'],
  ['HandIns', 'tray-arrow-down', 'Handed-in work'],
  ['DeletedOrders', 'delete-restore', 'Deleted orders'],
  ['Import', 'file-upload-outline', 'Import'],
  [
    'Report',
    'file-chart-outline',
    'Shipment report',
    'Also items, cartons, and damage and loss',
  ],
  ['Keys', 'key-outline', 'Load app keys'],
];

const AdminMenu = ({ onOpen }) => (
  <>
    <SectionHeading title="Run your carrier" />
    <Card flush>
      {entries.map(([route, icon, title, subtitle]) => (
        <ListRow
          key={route}
          icon={icon}
          title={title}
          subtitle={subtitle}
          label={title}
          chevron
          onPress={() => onOpen(route)}
        />
      ))}
    </Card>
  </>
);

export default AdminMenu;
