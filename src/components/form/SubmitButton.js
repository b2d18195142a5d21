import Banner from '../Banner';
import Button from '../Button';

/** The error of a form from `useAppForm`, above the button that submits it. */
const SubmitButton = ({form, ...buttonProps}) => (
  <>
    {form.errorMessage && <Banner tone="error" message={form.errorMessage} />}
    <Button isBusy={form.isSubmitting} onPress={form.submit} {...buttonProps} />
  </>
);

export default SubmitButton;
