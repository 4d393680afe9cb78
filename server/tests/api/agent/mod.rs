mod audit;
mod borrower;
mod queue;
mod review;
