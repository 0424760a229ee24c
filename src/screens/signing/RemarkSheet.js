import { useState } from 'react';
import {
  Checkbox,
  ChipGroup,
  LinkButton,
  PillButton,
  Sheet,
  TextField,
} from '../../components';
import { phrase } from '../../domain/documents/phrase';
import {
  buildAuthor,
  identifyAuthor,
  listAuthors,
  parseAgent,
} from '../../domain/documents/remarks';
import SignAgainNotice from './SignAgainNotice';
import useErrorText from './useErrorText';

const NO_AGENT = { name: '', relation: '' };

// Anyone's own words about one line, or about it all when `subject` is no item.
const RemarkSheet = ({ subject, reading, onClose }) => {
  const { job, state, flow, say } = reading;
  const describeError = useErrorText();
  const itemId = subject.itemId ?? null;
  const saved = state.remarks.filter(remark => remark.itemId === itemId);
  const authors = listAuthors(job.shipment, state, saved);
  const findSaved = key =>
    saved.find(({ author }) => identifyAuthor(author) === key)?.text ?? '';
  const [writer, setWriter] = useState(
    identifyAuthor(subject.author ?? authors[0]),
  );
  // An extra piece or a void tag is no item, so a general remark names it.
  const lead = !itemId && !subject.author && (subject.tag ?? subject.name);
  const [typed, setTyped] = useState(
    lead ? { [writer]: `${findSaved(writer)}\n${lead}: `.trimStart() } : {},
  );
  const [newAgent, setNewAgent] = useState(null);
  const [error, setError] = useState(null);
  const changed = authors
    .map(author => ({ author, itemId, text: typed[identifyAuthor(author)] }))
    .filter(
      ({ author, text }) =>
        text !== undefined && text.trim() !== findSaved(identifyAuthor(author)),
    );
  const chosen = authors.find(author => identifyAuthor(author) === writer);
  const mayBeAgent = chosen?.role === 'customer' && !chosen.relation;
  const words = key => say(phrase(key, { name: job.shipment.customerName }));
  const fieldError = field => error?.field === field && words(`fix.${field}`);

  const amendAgent = changes => {
    setError(null);
    setNewAgent({ ...newAgent, ...changes });
  };

  const save = async (remarks, typedAgent) => {
    try {
      const agent = typedAgent ? parseAgent(typedAgent) : undefined;
      const byAgent = remark =>
        agent && remark.author === chosen
          ? { ...remark, author: buildAuthor(job.shipment, chosen, agent) }
          : remark;
      for (const remark of remarks) {
        await flow.remark(byAgent(remark), agent);
      }
      onClose();
    } catch (failure) {
      setError(failure);
    }
  };

  return (
    <Sheet
      visible
      title={
        itemId ? `${subject.tag} · ${subject.name}` : words('remark.general')
      }
      unsaved={changed.length > 0}
      onClose={onClose}
      footer={
        <PillButton
          label={words('remark.save')}
          onPress={() => save(changed, mayBeAgent && newAgent)}
        />
      }
    >
      <ChipGroup
        label={words('remark.who')}
        options={authors.map(author => ({
          value: identifyAuthor(author),
          label: author.name,
        }))}
        value={writer}
        onChange={setWriter}
      />
      <TextField
        autoFocus
        multiline
        label={words('remark.words')}
        hint={words('remark.hint')}
        value={typed[writer] ?? findSaved(writer)}
        error={error && !error.field && describeError(error)}
        onChange={text => {
          setError(null);
          setTyped({ ...typed, [writer]: text });
        }}
      />
      {findSaved(writer) !== '' && (
        <LinkButton
          icon="delete-outline"
          label={words('remark.remove')}
          onPress={() => save([{ author: chosen, itemId, text: '' }])}
        />
      )}
      {mayBeAgent && (
        <Checkbox
          label={words('agent.choice')}
          value={newAgent !== null}
          onChange={isAgent => setNewAgent(isAgent ? NO_AGENT : null)}
        />
      )}
      {mayBeAgent && newAgent && (
        <>
          <TextField
            kind="name"
            label={words('agent.name')}
            value={newAgent.name}
            error={fieldError('signerName')}
            onChange={name => amendAgent({ name })}
          />
          <TextField
            label={words('agent.relation')}
            hint={words('agent.hint')}
            value={newAgent.relation}
            error={fieldError('relation')}
            onChange={relation => amendAgent({ relation })}
          />
        </>
      )}
      <SignAgainNotice reading={reading} />
    </Sheet>
  );
};

export default RemarkSheet;
