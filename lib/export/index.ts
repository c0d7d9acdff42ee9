export { buildExportModel, isEmphasized, type ExportDay, type ExportModel, type ExportRow } from './export-model';
export { PAGE, PAPER_POINTS, ROW_EM } from './page-metrics';
export { paginateExport, type ExportPage } from './paginate';
export { renderPlanHtml } from './render-html';
export { renderPlanText } from './render-text';
