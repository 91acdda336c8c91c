import { DeleteAccountScreen } from '~/features/account-deletion/DeleteAccountScreen';
import { AlertAreaSearchScreen } from '~/features/alerts/AlertAreaSearchScreen';
import { AlertRuleFormScreen } from '~/features/alerts/AlertRuleFormScreen';
import { AlertsScreen } from '~/features/alerts/AlertsScreen';
import { AnnotateScreen } from '~/features/annotations/AnnotateScreen';
import { AnnotationDetailScreen } from '~/features/annotations/AnnotationDetailScreen';
import { DrawAreaScreen } from '~/features/annotations/DrawAreaScreen';
import { SignInScreen } from '~/features/auth/SignInScreen';
import { ArticleEditorScreen } from '~/features/curation/ArticleEditorScreen';
import { ContentEditorScreen } from '~/features/curation/ContentEditorScreen';
import { SpeciesEditorScreen } from '~/features/curation/SpeciesEditorScreen';
import { ZoneEditorScreen } from '~/features/curation/ZoneEditorScreen';
import { ExportScreen } from '~/features/exports/ExportScreen';
import { NeedsIdentificationScreen } from '~/features/identification/NeedsIdentificationScreen';
import { SuggestSpeciesScreen } from '~/features/identification/SuggestSpeciesScreen';
import { ImportDetailScreen } from '~/features/imports/ImportDetailScreen';
import { ImportScreen } from '~/features/imports/ImportScreen';
import { InsightsAreaSearchScreen } from '~/features/insights/InsightsAreaSearchScreen';
import { InsightsScreen } from '~/features/insights/InsightsScreen';
import { ArticleScreen } from '~/features/library/ArticleScreen';
import { LibraryScreen } from '~/features/library/LibraryScreen';
import { MapListScreen } from '~/features/map/MapListScreen';
import { MapPlaceSearchScreen } from '~/features/map/MapPlaceSearchScreen';
import { FlagRecordScreen } from '~/features/moderation/FlagRecordScreen';
import { ReviewMessageScreen } from '~/features/moderation/ReviewMessageScreen';
import { ReviewQueueScreen } from '~/features/moderation/ReviewQueueScreen';
import { CameraScreen } from '~/features/observations/CameraScreen';
import { ObservationDetailScreen } from '~/features/observations/ObservationDetailScreen';
import { ObservationFormScreen } from '~/features/observations/ObservationFormScreen';
import { PhotoViewerScreen } from '~/features/observations/PhotoViewerScreen';
import { PinPickerScreen } from '~/features/observations/PinPickerScreen';
import { OfflineAreasScreen } from '~/features/offline-areas/OfflineAreasScreen';
import { ProjectDetailScreen } from '~/features/projects/ProjectDetailScreen';
import { ProjectFormScreen } from '~/features/projects/ProjectFormScreen';
import { ProjectInviteScreen } from '~/features/projects/ProjectInviteScreen';
import { ProjectMembersScreen } from '~/features/projects/ProjectMembersScreen';
import { ProjectRecordsScreen } from '~/features/projects/ProjectRecordsScreen';
import { ProjectSpeciesScreen } from '~/features/projects/ProjectSpeciesScreen';
import { ProjectsScreen } from '~/features/projects/ProjectsScreen';
import { SyncQueueScreen } from '~/features/records/SyncQueueScreen';
import { EditReportScreen } from '~/features/reports/EditReportScreen';
import { NewReportScreen } from '~/features/reports/NewReportScreen';
import { ReportScreen } from '~/features/reports/ReportScreen';
import { ReportsScreen } from '~/features/reports/ReportsScreen';
import { SpeciesRegisterScreen } from '~/features/reports/SpeciesRegisterScreen';
import { AboutScreen } from '~/features/settings/AboutScreen';
import { DisplayNameScreen } from '~/features/settings/DisplayNameScreen';
import { LanguageScreen } from '~/features/settings/LanguageScreen';
import { SettingsScreen } from '~/features/settings/SettingsScreen';
import { SpeciesDetailScreen } from '~/features/species/SpeciesDetailScreen';

/** The screens that open above the tabs, by route name. Each declares its own route parameters. */
export const stackScreens = {
  DeleteAccount: DeleteAccountScreen,
  AlertAreaSearch: AlertAreaSearchScreen,
  AlertRuleForm: AlertRuleFormScreen,
  Alerts: AlertsScreen,
  Annotate: AnnotateScreen,
  AnnotationDetail: AnnotationDetailScreen,
  DrawArea: DrawAreaScreen,
  SignIn: SignInScreen,
  ArticleEditor: ArticleEditorScreen,
  ContentEditor: ContentEditorScreen,
  SpeciesEditor: SpeciesEditorScreen,
  ZoneEditor: ZoneEditorScreen,
  Export: ExportScreen,
  NeedsIdentification: NeedsIdentificationScreen,
  SuggestSpecies: SuggestSpeciesScreen,
  ImportDetail: ImportDetailScreen,
  Import: ImportScreen,
  InsightsAreaSearch: InsightsAreaSearchScreen,
  Insights: InsightsScreen,
  Article: ArticleScreen,
  Library: LibraryScreen,
  MapList: MapListScreen,
  MapPlaceSearch: MapPlaceSearchScreen,
  FlagRecord: FlagRecordScreen,
  ReviewMessage: ReviewMessageScreen,
  ReviewQueue: ReviewQueueScreen,
  Camera: CameraScreen,
  ObservationDetail: ObservationDetailScreen,
  ObservationForm: ObservationFormScreen,
  PhotoViewer: PhotoViewerScreen,
  PinPicker: PinPickerScreen,
  OfflineAreas: OfflineAreasScreen,
  ProjectDetail: ProjectDetailScreen,
  ProjectForm: ProjectFormScreen,
  ProjectInvite: ProjectInviteScreen,
  ProjectMembers: ProjectMembersScreen,
  ProjectRecords: ProjectRecordsScreen,
  ProjectSpecies: ProjectSpeciesScreen,
  Projects: ProjectsScreen,
  SyncQueue: SyncQueueScreen,
  EditReport: EditReportScreen,
  NewReport: NewReportScreen,
  Report: ReportScreen,
  Reports: ReportsScreen,
  SpeciesRegister: SpeciesRegisterScreen,
  About: AboutScreen,
  DisplayName: DisplayNameScreen,
  Language: LanguageScreen,
  Settings: SettingsScreen,
  SpeciesDetail: SpeciesDetailScreen,
};
