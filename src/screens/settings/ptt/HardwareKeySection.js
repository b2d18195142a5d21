import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import LinkRow from '../../../components/list/LinkRow';
import ListGroup from '../../../components/list/ListGroup';
import SectionHeader from '../../../components/SectionHeader';
import {useErrorToast} from '../../../hooks/useErrorToast';
import {useObservable} from '../../../hooks/useObservable';

const HardwareKeySection = ({hardwareKey}) => {
  const {keyName, isLearning} = useObservable(hardwareKey.state);
  const showError = useErrorToast();
  useFocusEffect(useCallback(() => hardwareKey.stopLearning, [hardwareKey]));

  // Learning stays on this screen: on Android a sheet's window would take the key.
  return (
    <>
      <SectionHeader
        title="Hardware key"
        action={
          keyName && {
            label: 'Forget key',
            onPress: () => hardwareKey.forgetKey().catch(showError),
          }
        }
      />
      <ListGroup>
        {isLearning ? (
          <LinkRow
            icon="keyboard-outline"
            tone="accent"
            label="Press the key now"
            value="Cancel"
            hasChevron={false}
            onPress={hardwareKey.stopLearning}
          />
        ) : (
          <LinkRow
            icon="keyboard-outline"
            label="Learn a key"
            description={
              hardwareKey.hasDefaultKey
                ? 'Works as well as Space'
                : 'A side key, volume key or keyboard key'
            }
            value={keyName ?? 'None'}
            onPress={hardwareKey.startLearning}
          />
        )}
      </ListGroup>
    </>
  );
};

export default HardwareKeySection;
