import {useRef} from 'react';
import {useMutation} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import FieldRow from '../../components/form/FieldRow';
import TextField from '../../components/form/TextField';
import IconButton from '../../components/IconButton';
import {useServices} from '../../context/ServicesContext';
import {useProfile} from '../../hooks/useAccount';
import {formatDistance} from '../../utils/formatText';
import {getGridDistanceKm} from '../../utils/gridSquare';
import {stationCallsignSchema} from '../../utils/schemas';

const LOOKUP_FIELD_NAMES = ['name', 'grid', 'country'];

function describeLookup({isPending, data: result}) {
  if (isPending) {
    return 'Looking up…';
  }
  if (!result) {
    return 'Lookup fills in the name, grid and country.';
  }
  if (result.source) {
    return `Found in ${result.source}.`;
  }
  return result.errorCode
    ? 'Lookup is unavailable now.'
    : 'No callbook lists this callsign.';
}

/** The other station's fields. A lookup fills those that the user has not typed in. */
const StationFields = ({form, isNew}) => {
  const {control} = form;
  const {lookup} = useServices();
  const {gridSquare} = useProfile();
  const distanceText = formatDistance(
    getGridDistanceKm(gridSquare, useWatch({control, name: 'grid'})),
  );
  const filledValuesRef = useRef({});

  const fillFields = result =>
    LOOKUP_FIELD_NAMES.forEach(name => {
      const currentValue = form.getValues(name);
      if (
        currentValue === '' ||
        currentValue === filledValuesRef.current[name]
      ) {
        filledValuesRef.current[name] = result[name] ?? '';
        form.setValue(name, result[name] ?? '', {shouldDirty: true});
      }
    });

  const lookupMutation = useMutation({
    mutationFn: callsign => lookup.lookUpCallsign(callsign),
  });

  const handleLookup = () => {
    const {success, data: callsign} = stationCallsignSchema.safeParse(
      form.getValues('callsign'),
    );
    if (success) {
      lookupMutation.mutate(callsign, {onSuccess: fillFields});
    }
  };

  return (
    <>
      <TextField
        control={control}
        name="callsign"
        label="Callsign"
        type="identifier"
        autoFocus={isNew}
        hint={describeLookup(lookupMutation)}
        onBlur={() => isNew && handleLookup()}
        trailing={
          <IconButton
            icon="account-search-outline"
            tone="accent"
            label="Look up callsign"
            onPress={handleLookup}
          />
        }
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
      />
      <FieldRow>
        <TextField
          control={control}
          name="grid"
          label="Grid square"
          type="identifier"
          hint={distanceText && `${distanceText} away`}
        />
        <TextField
          control={control}
          name="country"
          label="Country"
          autoCapitalize="words"
        />
      </FieldRow>
    </>
  );
};

export default StationFields;
