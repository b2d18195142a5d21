import {useState} from 'react';
import moment from 'moment';
import {useSelector} from 'react-redux';
import Banner from '../../components/Banner';
import ChipField from '../../components/form/ChipField';
import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import IconButton from '../../components/IconButton';
import TargetLine from '../../components/connection/TargetLine';
import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {getNetwork} from '../../radio/networks';
import {UploadState} from '../../services/constants';
import {selectActiveTarget} from '../../store/connectionSlice';
import {pickTextValues} from '../../utils/pickTextValues';
import {BANDS, contactFormSchema, MODES} from '../../utils/schemas';
import StationFields from './StationFields';
import {useRemoveContacts} from './useRemoveContacts';

const TEXT_FIELD_NAMES = [
  'callsign',
  'mode',
  'band',
  'rstSent',
  'rstRcvd',
  'name',
  'grid',
  'country',
  'notes',
];

/** The contact's own value comes first, so that it shows even if an import brought it. */
const listOptions = (currentValue, values) =>
  [...new Set([currentValue, ...values])].map(value => ({
    value,
    label: value || 'None',
  }));

function createBlankContact(target) {
  const contact = {qsoStart: Date.now(), mode: MODES[0]};
  return target
    ? {
        ...contact,
        network: target.network,
        targetId: target.targetId,
        mode: getNetwork(target.network).mode,
      }
    : contact;
}

/** A contact keeps its network and target unless its mode no longer fits them. */
function mergeEdits({id, mode, network, targetId}, values) {
  return values.mode === mode
    ? {...values, id, network, targetId}
    : {...values, id};
}

const ContactFormScreen = ({route}) => {
  const {logbook} = useServices();
  const removeContacts = useRemoveContacts();
  const activeTarget = useSelector(selectActiveTarget);
  const [contact] = useState(
    () =>
      logbook.getContact(route.params?.contactId) ??
      createBlankContact(activeTarget),
  );
  const textValues = pickTextValues(contact, TEXT_FIELD_NAMES);
  const start = moment.utc(contact.qsoStart);
  const form = useAppForm({
    schema: contactFormSchema,
    defaultValues: {
      ...textValues,
      date: start.format('YYYY-MM-DD'),
      time: start.format('HH:mm'),
    },
    onSubmit: values => logbook.save(mergeEdits(contact, values)),
  });
  const {control} = form;

  const deleteButton = contact.id && (
    <IconButton
      icon="delete-outline"
      tone="error"
      label="Delete contact"
      onPress={() => form.finishWith(() => removeContacts([contact.id]))}
    />
  );

  return (
    <FormScreen
      title={contact.id ? 'Edit contact' : 'Add contact'}
      form={form}
      submitLabel="Save contact"
      headerActions={deleteButton}>
      {contact.uploadState === UploadState.FAILED && (
        <Banner
          tone="error"
          message={`QRZ upload failed: ${contact.uploadError}`}
        />
      )}
      {contact.network && contact.targetId && <TargetLine target={contact} />}
      <StationFields form={form} isNew={!contact.id} />
      <FieldRow>
        <TextField
          control={control}
          name="date"
          label="Date (UTC)"
          type="numericText"
          placeholder="YYYY-MM-DD"
        />
        <TextField
          control={control}
          name="time"
          label="Time (UTC)"
          type="numericText"
          placeholder="HH:MM"
        />
      </FieldRow>
      <ChipField
        isScrollable
        control={control}
        name="mode"
        label="Mode"
        options={listOptions(textValues.mode, MODES)}
      />
      <ChipField
        isScrollable
        control={control}
        name="band"
        label="Band"
        options={listOptions(textValues.band, ['', ...BANDS])}
      />
      <FieldRow>
        <TextField
          control={control}
          name="rstSent"
          label="Report sent"
          type="numericText"
          placeholder="59"
        />
        <TextField
          control={control}
          name="rstRcvd"
          label="Report received"
          type="numericText"
          placeholder="59"
        />
      </FieldRow>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        type="multiline"
      />
    </FormScreen>
  );
};

export default ContactFormScreen;
