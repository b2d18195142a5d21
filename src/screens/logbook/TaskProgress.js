import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ProgressBar from '../../components/ProgressBar';

const TaskProgress = ({label, fraction, onCancel}) => (
  <>
    <AppText tone="textSecondary">{label}</AppText>
    <ProgressBar label={label} fraction={fraction} />
    <Button variant="secondary" label="Cancel" onPress={onCancel} />
  </>
);

export default TaskProgress;
