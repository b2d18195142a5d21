import LinkRow from '../../components/list/LinkRow';
import ListGroup from '../../components/list/ListGroup';
import Sheet from '../../components/Sheet';
import {useServices} from '../../context/ServicesContext';
import {useAdifExport} from '../../hooks/useAdifExport';
import {formatCount} from '../../utils/formatText';
import {SheetPage} from './constants';
import ImportPage from './ImportPage';
import UploadPage from './UploadPage';

const TITLES_BY_PAGE = {
  [SheetPage.MENU]: 'Logbook',
  [SheetPage.IMPORT]: 'Import ADIF',
  [SheetPage.UPLOAD]: 'Upload to QRZ',
};

const MenuPage = ({onPageChange, onStartSelection, onClose}) => {
  const contactIds = useServices().logbook.getUnuploadedIds();
  const adifExport = useAdifExport({onSettled: onClose});

  const handleSelect = () => {
    onClose();
    onStartSelection();
  };

  return (
    <ListGroup>
      <LinkRow
        icon="checkbox-multiple-marked-outline"
        label="Select contacts"
        description="To upload or delete"
        onPress={handleSelect}
      />
      <LinkRow
        icon="cloud-upload-outline"
        label="Upload new contacts to QRZ"
        description={`${formatCount(contactIds.length, 'contact')} not uploaded`}
        disabled={contactIds.length === 0}
        onPress={() => onPageChange({name: SheetPage.UPLOAD, contactIds})}
      />
      <LinkRow
        icon="file-import-outline"
        label="Import ADIF file"
        onPress={() => onPageChange({name: SheetPage.IMPORT})}
      />
      <LinkRow
        icon="export-variant"
        label="Export ADIF file"
        value={adifExport.isRunning ? 'Exporting…' : null}
        onPress={adifExport.start}
      />
    </ListGroup>
  );
};

/** One sheet with several pages: iOS cannot present a sheet or picker while another is closing. */
const LogbookSheet = ({page, onPageChange, onStartSelection}) => {
  const handleClose = () => onPageChange(null);
  return (
    <Sheet title={TITLES_BY_PAGE[page.name]} onClose={handleClose}>
      {page.name === SheetPage.MENU && (
        <MenuPage
          onPageChange={onPageChange}
          onStartSelection={onStartSelection}
          onClose={handleClose}
        />
      )}
      {page.name === SheetPage.IMPORT && <ImportPage onClose={handleClose} />}
      {page.name === SheetPage.UPLOAD && (
        <UploadPage contactIds={page.contactIds} onClose={handleClose} />
      )}
    </Sheet>
  );
};

export default LogbookSheet;
