mod answers;
mod assessment_secrecy;
mod assignments;
mod deadlines;
mod simultaneous_starts;
mod submission;
