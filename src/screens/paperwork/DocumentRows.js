import { useNavigation } from '@react-navigation/native';
import DocumentRow from './DocumentRow';

// What is signed, in order, and then what is still to sign.
const DocumentRows = ({ shipmentId, paperwork }) => {
  const navigation = useNavigation();
  return [...paperwork.documents, ...paperwork.drafts].map(document => (
    <DocumentRow
      key={document.id}
      document={document}
      onPress={() =>
        navigation.navigate('Document', {
          shipmentId,
          ...(document.request
            ? { draft: { title: document.title, request: document.request } }
            : { documentId: document.id }),
        })
      }
    />
  ));
};

export default DocumentRows;
