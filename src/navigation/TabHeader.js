import {StyleSheet} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import AppText from '../components/AppText';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Logo from '../components/Logo';
import StatusDot from '../components/connection/StatusDot';
import Row from '../components/Row';
import {useProfile} from '../hooks/useAccount';
import {useIsWideLayout} from '../hooks/useIsWideLayout';
import {useStyles} from '../hooks/useStyles';
import {describeConnectionState} from '../messages/connectionMessages';
import {selectConnection} from '../store/connectionSlice';
import {getTint} from '../theme/colors';
import {radii, spacing} from '../theme/spacing';
import {FIXED_SIZE_FONT_SCALE} from '../theme/typography';
import {joinSpokenParts, spellCallsign} from '../utils/formatText';
import {Route} from './constants';

const TabHeader = ({title}) => {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const {callsign} = useProfile();
  const {label, tone} = describeConnectionState(useSelector(selectConnection));

  return (
    <Header title={title} leading={isWideLayout && <Logo size={36} />}>
      <Row
        accessible
        role="group"
        aria-label={joinSpokenParts(
          callsign ? spellCallsign(callsign) : 'Listener',
          label,
        )}
        style={styles.pill}>
        <StatusDot tone={tone} />
        <AppText
          variant={callsign ? 'monoSmallStrong' : 'secondaryStrong'}
          maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}>
          {callsign ?? 'Listener'}
        </AppText>
      </Row>
      <IconButton
        icon="cog-outline"
        label="Settings"
        tone="textSecondary"
        onPress={() => navigation.navigate(Route.SETTINGS)}
      />
    </Header>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    pill: {
      minHeight: 36,
      paddingHorizontal: spacing.md,
      borderRadius: radii.pill,
      backgroundColor: getTint(colors.accent),
    },
  });

export default TabHeader;
