import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import {useStyles} from '../../hooks/useStyles';
import {radii, spacing} from '../../theme/spacing';
import ReportHeading from './ReportHeading';

const ReportCard = ({report}) => {
  const styles = useStyles(createStyles);
  return (
    <Card>
      <ReportHeading report={report} />
      <AppText selectable>{report.text}</AppText>
      {report.reply && (
        <Column gap="xs" style={styles.reply}>
          <AppText variant="secondaryStrong" tone="accent">
            Reply from Overlink
          </AppText>
          <AppText selectable>{report.reply}</AppText>
        </Column>
      )}
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    reply: {
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceRaised,
    },
  });

export default ReportCard;
