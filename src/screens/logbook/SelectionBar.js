import {StyleSheet} from 'react-native';
import LiveText from '../../components/LiveText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import DeleteButton from '../../components/DeleteButton';
import IconButton from '../../components/IconButton';
import {useAndroidBack} from '../../hooks/useAndroidBack';
import {useErrorToast} from '../../hooks/useErrorToast';
import {spacing} from '../../theme/spacing';
import {formatCount, formatInteger} from '../../utils/formatText';
import {useRemoveContacts} from './useRemoveContacts';

const SelectionBar = ({items, selectedIds, onSelectionChange, onUpload}) => {
  const removeContacts = useRemoveContacts();
  const showError = useErrorToast();
  useAndroidBack(() => onSelectionChange(null));
  const isEmpty = selectedIds.size === 0;

  const handleSelectAll = () =>
    onSelectionChange(
      new Set(items.filter(item => !item.isDayHeader).map(({id}) => id)),
    );

  const handleDelete = () => {
    removeContacts([...selectedIds]).catch(showError);
    onSelectionChange(null);
  };

  return (
    <Card tone="accent" style={styles.bar}>
      <IconButton
        icon="close"
        label="Stop selecting"
        onPress={() => onSelectionChange(null)}
      />
      <Column isFlexible>
        <LiveText variant="bodyStrong">{`${formatInteger(selectedIds.size)} selected`}</LiveText>
      </Column>
      <IconButton
        icon="select-all"
        label="Select all"
        onPress={handleSelectAll}
      />
      {!isEmpty && (
        <DeleteButton
          label={`Delete ${formatCount(selectedIds.size, 'contact')}`}
          message="This removes them from all your devices."
          onConfirm={handleDelete}
        />
      )}
      <Button
        label="Upload"
        aria-label="Upload to QRZ"
        disabled={isEmpty}
        onPress={onUpload}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 10,
    paddingLeft: spacing.xs,
  },
});

export default SelectionBar;
