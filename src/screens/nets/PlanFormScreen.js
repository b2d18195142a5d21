import Card from '../../components/Card';
import DeleteButton from '../../components/DeleteButton';
import ChipField from '../../components/form/ChipField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import ReminderButton from '../../components/nets/ReminderButton';
import TargetSummary from '../../components/connection/TargetSummary';
import Row from '../../components/Row';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAppForm} from '../../hooks/useAppForm';
import {useNets} from '../../hooks/useNets';
import {useObservable} from '../../hooks/useObservable';
import {formatShortDate} from '../../utils/formatTime';
import {planSchema} from '../../utils/schemas';

const PLANNING_DAY_COUNT = 84;
const MAX_DATE_COUNT = 21;

const PlanFormScreen = ({route}) => {
  const {netId, planId} = route.params;
  const {plans} = useServices();
  const {nets, currentTime} = useNets();
  const showToast = useToast();
  const plan = useObservable(plans.list).find(({id}) => id === planId);
  const net = nets.getNet(netId);

  const occurrences = net
    ? nets.listNetOccurrences(netId, {
        now: currentTime,
        dayCount: PLANNING_DAY_COUNT,
      })
    : [];
  const upcomingDates = occurrences
    .slice(0, MAX_DATE_COUNT)
    .map(({date}) => date);
  const dates = [
    ...new Set(plan ? [plan.date, ...upcomingDates] : upcomingDates),
  ].sort();

  const form = useAppForm({
    schema: planSchema,
    defaultValues: {
      netId,
      date: plan?.date ?? dates[0],
      notes: plan?.notes ?? '',
    },
    onSubmit: async values => {
      await plans.save({...values, id: planId});
      showToast({message: 'Saved to My plans'});
    },
  });

  const deleteButton = planId && (
    <DeleteButton
      label="Delete plan"
      message="Its notes will be deleted too."
      onConfirm={() => form.finishWith(() => plans.remove(planId))}
    />
  );

  return (
    <FormScreen
      title={planId ? 'Edit plan' : 'Plan a net'}
      form={form}
      submitLabel="Save plan"
      headerActions={deleteButton}>
      {net && (
        <Card>
          <Row>
            <TargetSummary
              target={net}
              titleVariant="heading"
              titleLineCount={3}
            />
            <ReminderButton net={net} />
          </Row>
        </Card>
      )}
      <ChipField
        isScrollable
        control={form.control}
        name="date"
        label="Date"
        options={dates.map(value => ({value, label: formatShortDate(value)}))}
      />
      <TextField
        control={form.control}
        name="notes"
        label="Notes"
        type="multiline"
        placeholder="Traffic to pass, questions to ask"
      />
    </FormScreen>
  );
};

export default PlanFormScreen;
