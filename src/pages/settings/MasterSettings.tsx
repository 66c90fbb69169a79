import { useNavigation } from '@react-navigation/native';
import Archive from 'iconsax-react-nativejs/dist/cjs/Archive';
import ArrowSwapHorizontal from 'iconsax-react-nativejs/dist/cjs/ArrowSwapHorizontal';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import Buildings from 'iconsax-react-nativejs/dist/cjs/Buildings';
import Chart from 'iconsax-react-nativejs/dist/cjs/Chart';
import Chart2 from 'iconsax-react-nativejs/dist/cjs/Chart2';
import Courthouse from 'iconsax-react-nativejs/dist/cjs/Courthouse';
import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import Key from 'iconsax-react-nativejs/dist/cjs/Key';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import type { ReactElement } from 'react';
import { MenuRow, MenuSection } from '../../components';
import { useTranslation } from '../../hooks/useTranslation';

export function MasterSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'planning', 'defects', 'enforcement', 'recordArchive']);
  const { navigate } = useNavigation();

  return (
    <>
      <MenuSection title={t('district')}>
        <MenuRow icon={People} label={t('team')} onPress={() => navigate('Team')} />
        <MenuRow
          icon={Chart}
          label={t('planning:year.title')}
          onPress={() => navigate('YearPlan')}
        />
        <MenuRow icon={Buildings} label={t('assignment')} onPress={() => navigate('Assignment')} />
        <MenuRow
          icon={ArrowSwapHorizontal}
          label={t('handOver')}
          onPress={() => navigate('HandOver', {})}
        />
        <MenuRow
          icon={Chart2}
          label={t('defectStatistics')}
          onPress={() => navigate('DefectStatistics')}
        />
        <MenuRow
          icon={Book}
          label={t('defects:ownCatalogue.title')}
          onPress={() => navigate('DefectCatalogue')}
        />
        <MenuRow
          icon={Courthouse}
          label={t('enforcement:authority.title')}
          onPress={() => navigate('Authority')}
        />
        <MenuRow
          icon={Archive}
          label={t('recordArchive:title')}
          onPress={() => navigate('RecordArchive')}
        />
      </MenuSection>
      <MenuSection title={t('office')}>
        <MenuRow icon={DocumentDownload} label={t('import')} onPress={() => navigate('Import')} />
        <MenuRow icon={DocumentUpload} label={t('exports')} onPress={() => navigate('Exports')} />
        <MenuRow icon={Key} label={t('officeKeys')} onPress={() => navigate('OfficeKeys')} />
      </MenuSection>
    </>
  );
}
