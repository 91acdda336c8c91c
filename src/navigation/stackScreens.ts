/* eslint-disable @typescript-eslint/no-require-imports -- Unlike an import, `require` in a function evaluates a screen and its libraries only when it opens. */
import type { DeleteAccountScreen } from '~/features/account-deletion/DeleteAccountScreen';
import type { AlertRuleFormScreen } from '~/features/alerts/AlertRuleFormScreen';
import type { AlertsScreen } from '~/features/alerts/AlertsScreen';
import type { AnnotateScreen } from '~/features/annotations/AnnotateScreen';
import type { AnnotationDetailScreen } from '~/features/annotations/AnnotationDetailScreen';
import type { DrawAreaScreen } from '~/features/annotations/DrawAreaScreen';
import type { SignInScreen } from '~/features/auth/SignInScreen';
import type { ArticleEditorScreen } from '~/features/curation/ArticleEditorScreen';
import type { ContentEditorScreen } from '~/features/curation/ContentEditorScreen';
import type { SpeciesEditorScreen } from '~/features/curation/SpeciesEditorScreen';
import type { ZoneEditorScreen } from '~/features/curation/ZoneEditorScreen';
import type { ExportScreen } from '~/features/exports/ExportScreen';
import type { NeedsIdentificationScreen } from '~/features/identification/NeedsIdentificationScreen';
import type { SuggestSpeciesScreen } from '~/features/identification/SuggestSpeciesScreen';
import type { ImportDetailScreen } from '~/features/imports/ImportDetailScreen';
import type { ImportScreen } from '~/features/imports/ImportScreen';
import type { InsightsScreen } from '~/features/insights/InsightsScreen';
import type { ArticleScreen } from '~/features/library/ArticleScreen';
import type { LibraryScreen } from '~/features/library/LibraryScreen';
import type { AreaPickerScreen } from '~/features/map/AreaPickerScreen';
import type { MapListScreen } from '~/features/map/MapListScreen';
import type { MapPlaceSearchScreen } from '~/features/map/MapPlaceSearchScreen';
import type { FlagRecordScreen } from '~/features/moderation/FlagRecordScreen';
import type { ReviewMessageScreen } from '~/features/moderation/ReviewMessageScreen';
import type { ReviewQueueScreen } from '~/features/moderation/ReviewQueueScreen';
import type { CameraScreen } from '~/features/observations/CameraScreen';
import type { ObservationDetailScreen } from '~/features/observations/ObservationDetailScreen';
import type { ObservationFormScreen } from '~/features/observations/ObservationFormScreen';
import type { PhotoViewerScreen } from '~/features/observations/PhotoViewerScreen';
import type { PinPickerScreen } from '~/features/observations/PinPickerScreen';
import type { OfflineAreasScreen } from '~/features/offline-areas/OfflineAreasScreen';
import type { ProjectDetailScreen } from '~/features/projects/ProjectDetailScreen';
import type { ProjectFormScreen } from '~/features/projects/ProjectFormScreen';
import type { ProjectInviteScreen } from '~/features/projects/ProjectInviteScreen';
import type { ProjectMembersScreen } from '~/features/projects/ProjectMembersScreen';
import type { ProjectRecordsScreen } from '~/features/projects/ProjectRecordsScreen';
import type { ProjectSpeciesScreen } from '~/features/projects/ProjectSpeciesScreen';
import type { ProjectsScreen } from '~/features/projects/ProjectsScreen';
import type { SyncQueueScreen } from '~/features/records/SyncQueueScreen';
import type { EditReportScreen } from '~/features/reports/EditReportScreen';
import type { NewReportScreen } from '~/features/reports/NewReportScreen';
import type { ReportScreen } from '~/features/reports/ReportScreen';
import type { ReportsScreen } from '~/features/reports/ReportsScreen';
import type { SpeciesRegisterScreen } from '~/features/reports/SpeciesRegisterScreen';
import type { AboutScreen } from '~/features/settings/AboutScreen';
import type { DisplayNameScreen } from '~/features/settings/DisplayNameScreen';
import type { LanguageScreen } from '~/features/settings/LanguageScreen';
import type { SettingsScreen } from '~/features/settings/SettingsScreen';
import type { SpeciesDetailScreen } from '~/features/species/SpeciesDetailScreen';

import { deferScreen } from './deferScreen';

/** The screens that open above the tabs, by route name. Each declares its own route parameters. */
export const stackScreens = {
  DeleteAccount: deferScreen<typeof DeleteAccountScreen>(
    () => require('~/features/account-deletion/DeleteAccountScreen').DeleteAccountScreen,
  ),
  AlertRuleForm: deferScreen<typeof AlertRuleFormScreen>(
    () => require('~/features/alerts/AlertRuleFormScreen').AlertRuleFormScreen,
  ),
  Alerts: deferScreen<typeof AlertsScreen>(
    () => require('~/features/alerts/AlertsScreen').AlertsScreen,
  ),
  Annotate: deferScreen<typeof AnnotateScreen>(
    () => require('~/features/annotations/AnnotateScreen').AnnotateScreen,
  ),
  AnnotationDetail: deferScreen<typeof AnnotationDetailScreen>(
    () => require('~/features/annotations/AnnotationDetailScreen').AnnotationDetailScreen,
  ),
  DrawArea: deferScreen<typeof DrawAreaScreen>(
    () => require('~/features/annotations/DrawAreaScreen').DrawAreaScreen,
  ),
  SignIn: deferScreen<typeof SignInScreen>(
    () => require('~/features/auth/SignInScreen').SignInScreen,
  ),
  ArticleEditor: deferScreen<typeof ArticleEditorScreen>(
    () => require('~/features/curation/ArticleEditorScreen').ArticleEditorScreen,
  ),
  ContentEditor: deferScreen<typeof ContentEditorScreen>(
    () => require('~/features/curation/ContentEditorScreen').ContentEditorScreen,
  ),
  SpeciesEditor: deferScreen<typeof SpeciesEditorScreen>(
    () => require('~/features/curation/SpeciesEditorScreen').SpeciesEditorScreen,
  ),
  ZoneEditor: deferScreen<typeof ZoneEditorScreen>(
    () => require('~/features/curation/ZoneEditorScreen').ZoneEditorScreen,
  ),
  Export: deferScreen<typeof ExportScreen>(
    () => require('~/features/exports/ExportScreen').ExportScreen,
  ),
  NeedsIdentification: deferScreen<typeof NeedsIdentificationScreen>(
    () => require('~/features/identification/NeedsIdentificationScreen').NeedsIdentificationScreen,
  ),
  SuggestSpecies: deferScreen<typeof SuggestSpeciesScreen>(
    () => require('~/features/identification/SuggestSpeciesScreen').SuggestSpeciesScreen,
  ),
  ImportDetail: deferScreen<typeof ImportDetailScreen>(
    () => require('~/features/imports/ImportDetailScreen').ImportDetailScreen,
  ),
  Import: deferScreen<typeof ImportScreen>(
    () => require('~/features/imports/ImportScreen').ImportScreen,
  ),
  Insights: deferScreen<typeof InsightsScreen>(
    () => require('~/features/insights/InsightsScreen').InsightsScreen,
  ),
  Article: deferScreen<typeof ArticleScreen>(
    () => require('~/features/library/ArticleScreen').ArticleScreen,
  ),
  Library: deferScreen<typeof LibraryScreen>(
    () => require('~/features/library/LibraryScreen').LibraryScreen,
  ),
  AreaPicker: deferScreen<typeof AreaPickerScreen>(
    () => require('~/features/map/AreaPickerScreen').AreaPickerScreen,
  ),
  MapList: deferScreen<typeof MapListScreen>(
    () => require('~/features/map/MapListScreen').MapListScreen,
  ),
  MapPlaceSearch: deferScreen<typeof MapPlaceSearchScreen>(
    () => require('~/features/map/MapPlaceSearchScreen').MapPlaceSearchScreen,
  ),
  FlagRecord: deferScreen<typeof FlagRecordScreen>(
    () => require('~/features/moderation/FlagRecordScreen').FlagRecordScreen,
  ),
  ReviewMessage: deferScreen<typeof ReviewMessageScreen>(
    () => require('~/features/moderation/ReviewMessageScreen').ReviewMessageScreen,
  ),
  ReviewQueue: deferScreen<typeof ReviewQueueScreen>(
    () => require('~/features/moderation/ReviewQueueScreen').ReviewQueueScreen,
  ),
  Camera: deferScreen<typeof CameraScreen>(
    () => require('~/features/observations/CameraScreen').CameraScreen,
  ),
  ObservationDetail: deferScreen<typeof ObservationDetailScreen>(
    () => require('~/features/observations/ObservationDetailScreen').ObservationDetailScreen,
  ),
  ObservationForm: deferScreen<typeof ObservationFormScreen>(
    () => require('~/features/observations/ObservationFormScreen').ObservationFormScreen,
  ),
  PhotoViewer: deferScreen<typeof PhotoViewerScreen>(
    () => require('~/features/observations/PhotoViewerScreen').PhotoViewerScreen,
  ),
  PinPicker: deferScreen<typeof PinPickerScreen>(
    () => require('~/features/observations/PinPickerScreen').PinPickerScreen,
  ),
  OfflineAreas: deferScreen<typeof OfflineAreasScreen>(
    () => require('~/features/offline-areas/OfflineAreasScreen').OfflineAreasScreen,
  ),
  ProjectDetail: deferScreen<typeof ProjectDetailScreen>(
    () => require('~/features/projects/ProjectDetailScreen').ProjectDetailScreen,
  ),
  ProjectForm: deferScreen<typeof ProjectFormScreen>(
    () => require('~/features/projects/ProjectFormScreen').ProjectFormScreen,
  ),
  ProjectInvite: deferScreen<typeof ProjectInviteScreen>(
    () => require('~/features/projects/ProjectInviteScreen').ProjectInviteScreen,
  ),
  ProjectMembers: deferScreen<typeof ProjectMembersScreen>(
    () => require('~/features/projects/ProjectMembersScreen').ProjectMembersScreen,
  ),
  ProjectRecords: deferScreen<typeof ProjectRecordsScreen>(
    () => require('~/features/projects/ProjectRecordsScreen').ProjectRecordsScreen,
  ),
  ProjectSpecies: deferScreen<typeof ProjectSpeciesScreen>(
    () => require('~/features/projects/ProjectSpeciesScreen').ProjectSpeciesScreen,
  ),
  Projects: deferScreen<typeof ProjectsScreen>(
    () => require('~/features/projects/ProjectsScreen').ProjectsScreen,
  ),
  SyncQueue: deferScreen<typeof SyncQueueScreen>(
    () => require('~/features/records/SyncQueueScreen').SyncQueueScreen,
  ),
  EditReport: deferScreen<typeof EditReportScreen>(
    () => require('~/features/reports/EditReportScreen').EditReportScreen,
  ),
  NewReport: deferScreen<typeof NewReportScreen>(
    () => require('~/features/reports/NewReportScreen').NewReportScreen,
  ),
  Report: deferScreen<typeof ReportScreen>(
    () => require('~/features/reports/ReportScreen').ReportScreen,
  ),
  Reports: deferScreen<typeof ReportsScreen>(
    () => require('~/features/reports/ReportsScreen').ReportsScreen,
  ),
  SpeciesRegister: deferScreen<typeof SpeciesRegisterScreen>(
    () => require('~/features/reports/SpeciesRegisterScreen').SpeciesRegisterScreen,
  ),
  About: deferScreen<typeof AboutScreen>(
    () => require('~/features/settings/AboutScreen').AboutScreen,
  ),
  DisplayName: deferScreen<typeof DisplayNameScreen>(
    () => require('~/features/settings/DisplayNameScreen').DisplayNameScreen,
  ),
  Language: deferScreen<typeof LanguageScreen>(
    () => require('~/features/settings/LanguageScreen').LanguageScreen,
  ),
  Settings: deferScreen<typeof SettingsScreen>(
    () => require('~/features/settings/SettingsScreen').SettingsScreen,
  ),
  SpeciesDetail: deferScreen<typeof SpeciesDetailScreen>(
    () => require('~/features/species/SpeciesDetailScreen').SpeciesDetailScreen,
  ),
};
