import {createObservable} from '../../utils/createObservable';
import {forEachBatch} from '../../utils/forEachBatch';
import {UploadState} from '../constants';
import {applyContactEdit, createContact} from './applyContactEdit';
import {completeContact} from './completeContact';
import {createContactIndex} from './createContactIndex';

const SAVE_BATCH_SIZE = 100;

export function createLogbookService({collection, scheduler, getProfile}) {
  const index = createContactIndex();
  const state = createObservable({
    isLoaded: false,
    errorCode: null,
    ...index.getTotals(),
  });
  const lastSavedContacts = createObservable([]);
  const batching = {batchSize: SAVE_BATCH_SIZE, scheduler};

  const publishTotals = () =>
    state.setValue({isLoaded: true, errorCode: null, ...index.getTotals()});

  collection.subscribe(changes => {
    changes.forEach(index.applyChange);
    if (state.getValue().isLoaded) {
      publishTotals();
    }
  });

  async function load() {
    try {
      await collection.load();
    } catch (error) {
      state.setValue({...state.getValue(), errorCode: error.code});
      throw error;
    }
    if (!state.getValue().isLoaded) {
      publishTotals();
    }
  }

  async function loadContacts() {
    await load();
    return index.getContacts();
  }

  async function addContacts(contacts, onProgress) {
    await load();
    await forEachBatch(contacts, batching, async (batch, doneCount) => {
      await collection.putMany(batch);
      onProgress?.(doneCount / contacts.length);
    });
    lastSavedContacts.setValue(contacts);
  }

  return {
    state,
    load,
    loadContacts,
    addContacts,
    search: index.search,
    getContactsBetween: index.getContactsBetween,
    getContact: id => (id && collection.get(id)) ?? null,
    getUnuploadedIds: () =>
      index
        .getContacts()
        .filter(({uploadState}) => uploadState !== UploadState.UPLOADED)
        .map(({id}) => id),

    /** `listener` receives the contacts of one action on this device. */
    onSaved: lastSavedContacts.subscribe,

    async save(input) {
      await load();
      const previous = input.id && collection.get(input.id);
      const contact = previous
        ? applyContactEdit(previous, input, getProfile())
        : createContact(input, getProfile());
      await addContacts([contact]);
      return collection.get(contact.id);
    },

    /** Resolves to the removed contacts, which `restore` takes. */
    async remove(ids) {
      await load();
      const contacts = ids.map(collection.get).filter(Boolean);
      await forEachBatch(contacts, batching, batch =>
        collection.removeMany(batch.map(({id}) => id)),
      );
      return contacts;
    },

    restore: contacts => addContacts(contacts),

    /** Gives a distance to the contacts that were logged before the user set a grid square. */
    async fillMissingDistances() {
      const contacts = (await loadContacts()).filter(
        ({grid, distanceKm}) => grid && distanceKm === undefined,
      );
      await forEachBatch(contacts, batching, batch => {
        const currentContacts = batch
          .map(({id}) => collection.get(id))
          .filter(Boolean);
        return collection.rewriteMany(
          currentContacts.map(contact =>
            completeContact(contact, getProfile().gridSquare),
          ),
        );
      });
      lastSavedContacts.setValue(contacts);
    },
  };
}
