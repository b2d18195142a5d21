import {useIsMutating} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListLayout from '../../components/list/ListLayout';
import LoadingList from '../../components/list/LoadingList';
import LoadFailure from '../../components/LoadFailure';
import NoResults from '../../components/NoResults';
import SearchField from '../../components/SearchField';
import SyncBanner from '../../components/SyncBanner';
import {useServices} from '../../context/ServicesContext';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useObservable} from '../../hooks/useObservable';
import {useStyles} from '../../hooks/useStyles';
import {Route} from '../../navigation/constants';
import {radii, readableColumn, spacing} from '../../theme/spacing';
import {IMPORT_MUTATION_KEY, SheetPage} from './constants';
import ContactList from './ContactList';
import LogbookSheet from './LogbookSheet';
import LogbookTotals from './LogbookTotals';
import SelectionBar from './SelectionBar';

const LogbookScreen = ({navigation}) => {
  const styles = useStyles(createStyles);
  const {logbook} = useServices();
  const totals = useObservable(logbook.state);
  const showError = useErrorToast();
  const [query, setQuery] = useState('');
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const [sheetPage, setSheetPage] = useState(null);
  // Redrawing the list for each imported batch would take the thread from audio.
  const isImporting = useIsMutating({mutationKey: IMPORT_MUTATION_KEY}) > 0;
  const isListReady = totals.isLoaded && !isImporting;
  const items = useMemo(
    () =>
      isListReady && totals.contactCount > 0 ? logbook.search(query).items : [],
    [logbook, isListReady, totals, query],
  );

  const hasContacts = totals.contactCount > 0;
  const addContactAction = {
    icon: 'plus',
    label: 'Add contact',
    onPress: () => navigation.navigate(Route.CONTACT_FORM),
  };

  const handleUpload = () => {
    setSheetPage({name: SheetPage.UPLOAD, contactIds: [...selectedIds]});
    setSelectedIds(null);
  };

  const renderContent = () => {
    if (totals.errorCode) {
      return (
        <LoadFailure
          title="Couldn’t open your logbook"
          errorCode={totals.errorCode}
          onRetry={() => logbook.load().catch(showError)}
        />
      );
    }
    if (!isListReady) {
      return <LoadingList label="Loading your logbook" />;
    }
    if (!hasContacts) {
      return (
        <EmptyState
          icon="notebook-outline"
          title="No contacts yet"
          message="Log the next station you talk to, or bring your log from another program.">
          <Button {...addContactAction} />
          <Button
            variant="secondary"
            label="Import ADIF file"
            onPress={() => setSheetPage({name: SheetPage.IMPORT})}
          />
        </EmptyState>
      );
    }
    if (items.length === 0) {
      return <NoResults query={query} action={addContactAction} />;
    }
    return (
      <View style={styles.listArea}>
        <ContactList
          items={items}
          scrollResetKey={query}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
        {!selectedIds && (
          <Button {...addContactAction} style={styles.floatingButton} />
        )}
      </View>
    );
  };

  return (
    <ListLayout
      controls={
        <>
          <SyncBanner offlineMessage="You’re offline. New contacts will sync later." />
          {hasContacts && !selectedIds && query === '' && (
            <LogbookTotals totals={totals} />
          )}
          {selectedIds && (
            <SelectionBar
              items={items}
              selectedIds={selectedIds}
              onSelectionChange={setSelectedIds}
              onUpload={handleUpload}
            />
          )}
          {hasContacts && (
            <SearchField
              label="Search the logbook"
              placeholder="Callsign, name or country"
              value={query}
              onChange={setQuery}>
              <IconButton
                variant="outlined"
                icon="dots-horizontal"
                label="Logbook actions"
                onPress={() => setSheetPage({name: SheetPage.MENU})}
              />
            </SearchField>
          )}
        </>
      }>
      {renderContent()}
      {sheetPage && (
        <LogbookSheet
          page={sheetPage}
          onPageChange={setSheetPage}
          onStartSelection={() => setSelectedIds(new Set())}
        />
      )}
    </ListLayout>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    listArea: {...readableColumn, flex: 1},
    floatingButton: {
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.lg,
      minHeight: 56,
      borderRadius: radii.tile,
      boxShadow: `0 6px 16px ${colors.shadow}`,
    },
  });

export default LogbookScreen;
