import {StyleSheet, View} from 'react-native';
import moment from 'moment';
import {useController} from 'react-hook-form';
import Chip from '../../components/Chip';
import DeleteButton from '../../components/DeleteButton';
import ChipField from '../../components/form/ChipField';
import Field from '../../components/form/Field';
import FieldRow from '../../components/form/FieldRow';
import FormScreen from '../../components/form/FormScreen';
import TargetFields from '../../components/form/TargetFields';
import {targetSchema} from '../../components/form/targetSchema';
import TextField from '../../components/form/TextField';

import {useServices} from '../../context/ServicesContext';
import {useAppForm} from '../../hooks/useAppForm';
import {NETWORKS} from '../../radio/networks';
import {spacing} from '../../theme/spacing';
import {pickTextValues} from '../../utils/pickTextValues';
import {netSchema} from '../../utils/schemas';

const formSchema = netSchema
  .omit({network: true, targetId: true, server: true})
  .extend({target: targetSchema});

const WeekdaysField = ({control}) => {
  const {field, fieldState} = useController({control, name: 'weekdays'});
  const toggleWeekday = weekday =>
    field.onChange(
      field.value.includes(weekday)
        ? field.value.filter(other => other !== weekday)
        : [...field.value, weekday],
    );

  return (
    <Field label="Days" errorMessage={fieldState.error?.message}>
      <View style={styles.weekdays}>
        {moment.weekdaysShort().map((label, weekday) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}

            aria-checked={field.value.includes(weekday)}
            isSelected={field.value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </View>
    </Field>
  );
};

const NetFormScreen = ({route}) => {
  const netId = route.params?.netId;
  const {nets} = useServices();
  const deviceTimeZone = nets.getDeviceTimeZone();
  const net = {
    network: NETWORKS[0].id,
    timeZone: deviceTimeZone,
    weekdays: [],
    ...nets.getNet(netId),
  };
  const timeZones = [...new Set([net.timeZone, deviceTimeZone, 'UTC'])];
  const form = useAppForm({
    schema: formSchema,
    defaultValues: {
      ...pickTextValues(net, [
        'name',
        'localTime',
        'timeZone',
        'durationMin',
        'description',
      ]),
      target: pickTextValues(net, ['network', 'targetId', 'server']),
      weekdays: net.weekdays,
    },
    onSubmit: ({target, ...fields}) =>
      nets.saveOwnNet({...fields, ...target, id: netId}),
  });
  const {control} = form;

  const deleteButton = netId && (
    <DeleteButton
      label="Delete net"
      message="Its reminder will stop too."
      onConfirm={() => form.finishWith(() => nets.removeOwnNet(netId))}
    />
  );

  return (
    <FormScreen
      title={netId ? 'Edit net' : 'Add your own net'}
      form={form}
      headerActions={deleteButton}>
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <WeekdaysField control={control} />
      <FieldRow>
        <TextField
          control={control}
          name="localTime"
          label="Starts at"
          type="numericText"
          placeholder="20:00"
        />
        <TextField
          control={control}
          name="durationMin"
          label="Length in minutes"
          type="number"
          placeholder="60"
        />
      </FieldRow>
      <ChipField
        control={control}
        name="timeZone"
        label="Time zone"
        options={timeZones.map(value => ({
          value,
          label: value.replaceAll('_', ' '),
        }))}
      />
      <TargetFields control={control} />
      <TextField
        control={control}
        name="description"
        label="Description"
        type="multiline"
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  weekdays: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});

export default NetFormScreen;
