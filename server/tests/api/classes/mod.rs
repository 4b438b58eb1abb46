mod assignments;
mod changes;
mod dashboard;
mod invitations;
mod joining;
mod management;
mod review;
