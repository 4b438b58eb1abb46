export * from './PatientExamination';
export * from './SiteFigure';
export * from './view/ZoomableManikin';
export { getSitePoint } from './view/geometry';
