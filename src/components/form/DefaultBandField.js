import {useSettings} from '../../hooks/useSettings';
import {BANDS} from '../../utils/schemas';
import ChipGroup from '../ChipGroup';
import Field from './Field';

const BAND_OPTIONS = BANDS.map(band => ({value: band, label: band}));

const DefaultBandField = () => {
  const [{defaultBand}, updateSettings] = useSettings();
  return (
    <Field
      label="Default band"
      hint="QRZ needs a band. This one is sent for contacts that have none.">
      <ChipGroup
        label="Default band"
        options={BAND_OPTIONS}
        value={defaultBand}
        onChange={band => updateSettings({defaultBand: band})}
      />
    </Field>
  );
};

export default DefaultBandField;
