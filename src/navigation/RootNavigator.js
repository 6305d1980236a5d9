import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BackupScreen } from '../screens/backup/BackupScreen';
import { BinsScreen } from '../screens/bins/BinsScreen';
import { BuildScreen } from '../screens/build/BuildScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { BinLabelsScreen } from '../screens/labels/BinLabelsScreen';
import { CloudPartsScreen } from '../screens/library/CloudPartsScreen';
import { HiddenAuthorsScreen } from '../screens/library/HiddenAuthorsScreen';
import { LibraryProjectScreen } from '../screens/library/LibraryProjectScreen';
import { PartCollectionScreen } from '../screens/parts/PartCollectionScreen';
import { PartDetailScreen } from '../screens/parts/PartDetailScreen';
import { PartEditScreen } from '../screens/parts/PartEditScreen';
import { PartHistoryScreen } from '../screens/parts/PartHistoryScreen';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen';
import { ProjectEditScreen } from '../screens/projects/ProjectEditScreen';
import { RetailerLinkScreen } from '../screens/retailer/RetailerLinkScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { MySharedScreen } from '../screens/sharing/MySharedScreen';
import { ShoppingListScreen } from '../screens/shopping/ShoppingListScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// Forms slide up as ordinary cards. A native modal would cover the sheets and the snackbar on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name={ROUTES.tabs} component={TabNavigator} />
      <Stack.Screen name={ROUTES.bins} component={BinsScreen} />
      <Stack.Screen name={ROUTES.binLabels} component={BinLabelsScreen} />
      <Stack.Screen name={ROUTES.categories} component={CategoriesScreen} />
      <Stack.Screen name={ROUTES.libraryProject} component={LibraryProjectScreen} />
      <Stack.Screen name={ROUTES.cloudParts} component={CloudPartsScreen} />
      <Stack.Screen name={ROUTES.myShared} component={MySharedScreen} />
      <Stack.Screen name={ROUTES.hiddenAuthors} component={HiddenAuthorsScreen} />
      <Stack.Screen name={ROUTES.backup} component={BackupScreen} />
      <Stack.Screen name={ROUTES.licenses} component={LicensesScreen} />
      <Stack.Screen name={ROUTES.about} component={AboutScreen} />
      <Stack.Screen name={ROUTES.shoppingList} component={ShoppingListScreen} />
      <Stack.Screen name={ROUTES.build} component={BuildScreen} options={FORM_OPTIONS} />
      <Stack.Screen
        name={ROUTES.retailerLink}
        component={RetailerLinkScreen}
        options={FORM_OPTIONS}
      />
      <Stack.Screen name={ROUTES.partCollection} component={PartCollectionScreen} />
      <Stack.Screen name={ROUTES.partDetail} component={PartDetailScreen} />
      <Stack.Screen name={ROUTES.partHistory} component={PartHistoryScreen} />
      <Stack.Screen name={ROUTES.scan} component={ScanScreen} options={FORM_OPTIONS} />
      <Stack.Screen name={ROUTES.partEdit} component={PartEditScreen} options={FORM_OPTIONS} />
      <Stack.Screen name={ROUTES.import} component={ImportScreen} options={FORM_OPTIONS} />
      <Stack.Screen name={ROUTES.projectDetail} component={ProjectDetailScreen} />
      <Stack.Screen
        name={ROUTES.projectEdit}
        component={ProjectEditScreen}
        options={FORM_OPTIONS}
      />
    </Stack.Navigator>
  );
}
