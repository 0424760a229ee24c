import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { DiscardDialog, PillFooter, Screen } from '../../components';
import { translateItemName } from '../../domain/catalog/translate';
import { openItemDamage } from '../../domain/inventory/damageForm';
import { tagRange } from '../../domain/inventory/wording';
import { t } from '../../domain/language';
import { currentRoll, nextTag } from '../../domain/tags/rolls';
import { useCatalog } from '../../store/itemEditor';
import { useUser } from '../../store/workspace';
import DamageEditor from '../damage/DamageEditor';
import usePhotoTaking from '../damage/usePhotoTaking';
import OtherItemNotes from '../notices/OtherItemNotes';
import CartonChoices from './CartonChoices';
import CatalogSearch from './CatalogSearch';
import EditorNotices from './EditorNotices';
import EditorRollSheet from './EditorRollSheet';
import ItemCard from './ItemCard';
import ItemMenu from './ItemMenu';
import RoomField from './RoomField';
import SuggestionTiles from './SuggestionTiles';
import TagPager from './TagPager';
import useLeaving from './useLeaving';
import useSaving from './useSaving';

const ItemForm = ({ job, item, scanned, editor, state }) => {
  const { form, saved, error } = state;
  const navigation = useNavigation();
  const user = useUser();
  const catalog = useCatalog();
  const scroll = useRef(null);
  const searchField = useRef(null);
  const tag = item ?? form.tag ?? nextTag(job, currentRoll(job, user));
  // A scanned sticker may say which roll it is.
  const [over, setOver] = useState(tag || scanned ? null : 'rolls');
  const close = () => setOver(null);
  const askForRoll = () => setOver('rolls');

  const photos = usePhotoTaking({
    ownerKey: item?.id ?? job.shipment.id,
    onPhoto: photo =>
      editor.change(now => ({ ...now, photos: [...now.photos, photo] })),
    keepDraft: editor.flush,
  });
  const { turnTo, dialog } = useLeaving(editor, form);
  const saving = useSaving({
    job,
    editor,
    photos,
    turnTo,
    onNeedsRoll: askForRoll,
    onSaved: ({ wasLine }) => {
      scroll.current?.scrollTo({ y: 0, animated: false });
      if (wasLine) {
        searchField.current?.focus();
      }
    },
  });

  const isSearching = form.query !== '';
  const lastSaved = item ? null : saved[saved.length - 1];
  const shared = { form, catalog, change: editor.change };

  return (
    <Screen
      title={item ? t('Item') : t('New item')}
      scrollRef={scroll}
      onBack={navigation.goBack}
      actions={[
        lastSaved && {
          icon: 'undo',
          label: t('Undo {tags}', { tags: tagRange(lastSaved.items) }),
          showLabel: true,
          onPress: saving.undo,
        },
        item && {
          icon: 'dots-vertical',
          label: t('More actions'),
          onPress: () => setOver('menu'),
        },
      ]}
      footer={
        !form.damageForm && (
          <PillFooter
            secondary={{ label: t('Save'), onPress: saving.saveAndClose }}
            primary={{ label: t('Save & next'), onPress: saving.saveAndNext }}
          />
        )
      }
    >
      {/* While searching, the matches need the space above the keyboard. */}
      {!isSearching && (
        <TagPager
          {...shared}
          job={job}
          item={item}
          tag={tag}
          onTurn={to => photos.settled().then(() => turnTo(to))}
          onNeedsRoll={askForRoll}
          onReport={editor.showTagNotice}
        />
      )}
      {(!isSearching || error?.field === 'room') && (
        <RoomField {...shared} job={job} error={error} />
      )}
      <EditorNotices
        job={job}
        item={item}
        scanned={scanned}
        editor={editor}
        state={state}
      />
      <CatalogSearch
        {...shared}
        ref={searchField}
        job={job}
        error={error}
        photos={photos}
      />
      {!isSearching && (
        <>
          {form.carton && <CartonChoices {...shared} />}
          {!form.carton && !item && (
            <SuggestionTiles
              {...shared}
              picks={state.picks}
              onSameAgain={saving.sameAgain}
            />
          )}
          <ItemCard
            {...shared}
            savedCount={saved.length}
            job={job}
            item={item}
            error={error}
            photos={photos}
            onDamage={start =>
              editor.change(now => ({
                ...now,
                damageForm: openItemDamage(now, start),
              }))
            }
          />
          {item && (
            <OtherItemNotes
              job={job}
              item={item}
              form={form}
              change={editor.change}
            />
          )}
        </>
      )}
      {form.damageForm && (
        <DamageEditor
          title={t('Damage · {tag} {name}', {
            tag: tag?.tagLabel ?? '',
            name: translateItemName(form.name),
          }).trim()}
          parts={form.parts}
          value={form.damageForm}
          onChange={damageForm => editor.change({ damageForm })}
          beforePick={editor.flush}
          onDone={damages => editor.change({ damages, damageForm: null })}
          onSave={
            form.name
              ? damages => {
                  editor.change({ damages, damageForm: null });
                  return saving.saveAndNext();
                }
              : undefined
          }
          onCancel={() => editor.change({ damageForm: null })}
        />
      )}
      {item && (
        <ItemMenu
          item={item}
          editor={editor}
          visible={over === 'menu'}
          onClose={close}
        />
      )}
      <EditorRollSheet
        job={job}
        strayTag={form.strayTag}
        change={editor.change}
        visible={over === 'rolls'}
        onClose={close}
      />
      <DiscardDialog {...dialog} />
    </Screen>
  );
};

export default ItemForm;
