import {useEffect} from 'react';
import {useNavigation} from '@react-navigation/native';
import Footer from '../Footer';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import DiscardGuard from './DiscardGuard';
import SubmitButton from './SubmitButton';

/** A screen for one form from `useAppForm`. It closes once the form is saved. */
const FormScreen = ({
  title,
  form,
  submitLabel = 'Save',
  headerActions,
  children,
}) => {
  const navigation = useNavigation();
  const {isDirty, isFinished} = form;

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen title={title} headerActions={headerActions}>
      <ScrollContent isForm>{children}</ScrollContent>
      <Footer>
        <SubmitButton form={form} label={submitLabel} />
      </Footer>
      <DiscardGuard hasChanges={isDirty && !isFinished} />
    </Screen>
  );
};

export default FormScreen;
