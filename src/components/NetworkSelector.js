import {getNetwork, NETWORK_FAMILIES} from '../radio/networks';
import ChipGroup from './ChipGroup';
import SegmentedControl from './SegmentedControl';

const FAMILY_OPTIONS = NETWORK_FAMILIES.map(({family}) => ({
  value: family,
  label: family,
}));

const listFamilyNetworks = family =>
  NETWORK_FAMILIES.find(entry => entry.family === family).networks;

/** Chooses a family and then, where the family has several, one of its networks. */
const NetworkSelector = ({networkId, onChange, isScrollable}) => {
  const {family} = getNetwork(networkId);
  const networks = listFamilyNetworks(family);

  return (
    <>
      <ChipGroup
        label="Network"
        options={FAMILY_OPTIONS}
        value={family}
        isScrollable={isScrollable}
        onChange={nextFamily => onChange(listFamilyNetworks(nextFamily)[0].id)}
      />
      {networks.length > 1 && (
        <SegmentedControl
          label={`${family} network`}
          options={networks.map(({id, label}) => ({value: id, label}))}
          value={networkId}
          onChange={onChange}
        />
      )}
    </>
  );
};

export default NetworkSelector;
