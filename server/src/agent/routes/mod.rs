pub mod borrower;
pub mod queue;
pub mod review;
pub mod thread;
