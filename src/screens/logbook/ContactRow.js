import {memo} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import CheckboxIcon from '../../components/list/CheckboxIcon';
import PressableRow from '../../components/list/PressableRow';
import NetworkBadge from '../../components/NetworkBadge';
import Row from '../../components/Row';
import SecondaryText from '../../components/SecondaryText';
import {useTheme} from '../../context/ThemeContext';
import {SyncState, UploadState} from '../../services/constants';
import {
  formatDistance,
  joinParts,
  joinSpokenParts,
  spellCallsign,
} from '../../utils/formatText';
import {formatUtcTime} from '../../utils/formatTime';

const SYNC_STATUSES = {
  [SyncState.PENDING]: {
    label: 'Pending',
    icon: 'cloud-sync-outline',
    tone: 'warning',
  },
  [SyncState.SYNCED]: {
    label: 'Synced',
    icon: 'cloud-check-outline',
    tone: 'textSecondary',
  },
};

function getUploadStatus({uploadState, uploadError}) {
  if (uploadState === UploadState.FAILED) {
    return {
      label: `Upload failed: ${uploadError}`,
      icon: 'alert-circle-outline',
      tone: 'error',
    };
  }
  return uploadState === UploadState.UPLOADED
    ? {label: 'Uploaded to QRZ', icon: 'check', tone: 'receive'}
    : null;
}

const Status = ({label, icon, tone}) => (
  <Row gap="xs">
    <Icon name={icon} size={15} tone={tone} />
    <SecondaryText tone={tone} numberOfLines={2} style={styles.shrinking}>
      {label}
    </SecondaryText>
  </Row>
);

/** `isSelected` is undefined outside selection mode. */
const ContactRow = ({contact, isSelected, onPress, onLongPress}) => {
  const {colors} = useTheme();
  const {callsign, network, mode, qsoStart} = contact;
  const isSelectable = isSelected !== undefined;
  const details = joinParts(
    contact.name,
    contact.country,
    formatDistance(contact.distanceKm),
  );
  const syncStatus = SYNC_STATUSES[contact.syncState];
  const uploadStatus = getUploadStatus(contact);

  return (
    <PressableRow
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      spokenLabel={joinSpokenParts(
        spellCallsign(callsign),
        mode,
        details,
        formatUtcTime(qsoStart),
        syncStatus.label,
        uploadStatus?.label,
      )}
      onPress={() => onPress(contact.id)}
      onLongPress={() => onLongPress(contact.id)}>
      {isSelectable && <CheckboxIcon isChecked={isSelected} />}
      <Column isFlexible style={styles.lines}>
        <Row>
          <AppText
            variant="monoBody"
            numberOfLines={1}
            style={styles.shrinking}>
            {callsign}
          </AppText>
          {network ? (
            <NetworkBadge networkId={network} />
          ) : (
            <Badge label={mode || 'No mode'} color={colors.textSecondary} />
          )}
          <AppText variant="monoSmallStrong" style={styles.time}>
            {formatUtcTime(qsoStart)}
          </AppText>
        </Row>
        <Row>
          <Column isFlexible>
            <SecondaryText numberOfLines={1}>{details}</SecondaryText>
          </Column>
          <Status {...syncStatus} />
        </Row>
        {uploadStatus && <Status {...uploadStatus} />}
      </Column>
    </PressableRow>
  );
};

const styles = StyleSheet.create({
  lines: {gap: 2},
  shrinking: {flexShrink: 1},
  time: {marginLeft: 'auto'},
});

export default memo(ContactRow);
