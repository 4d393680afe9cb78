//! Each feature declares its routes, error codes, jobs and gateway handlers in one value.

use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouter};

use crate::{
    AppState,
    gateway::{GatewayHandler, GatewayHandlers},
    http::ErrorCode,
    jobs::{Job, JobDefinition},
    providers::TransactionKind,
};

#[derive(Default)]
pub struct Feature {
    pub(crate) routes: OpenApiRouter<AppState>,
    pub(crate) error_codes: Vec<&'static ErrorCode>,
    pub(crate) jobs: Vec<JobDefinition>,
    pub(crate) gateway_handlers: GatewayHandlers,
}

impl Feature {
    /// Takes the result of one `routes!` call, whose handlers share a path.
    pub fn with_routes(mut self, routes: UtoipaMethodRouter<AppState>) -> Self {
        self.routes = self.routes.routes(routes);
        self
    }

    pub fn with_error_codes(mut self, error_codes: &[&'static ErrorCode]) -> Self {
        self.error_codes.extend(error_codes);
        self
    }

    pub fn with_job<J: Job>(mut self) -> Self {
        self.jobs.push(JobDefinition::new::<J>(None));
        self
    }

    /// Registers a job that is enqueued once, at start-up, and then reschedules itself.
    pub fn with_recurring_job<J: Job>(mut self, job: &J) -> Self {
        self.jobs
            .push(JobDefinition::new::<J>(Some(serde_json::json!(job))));
        self
    }

    pub fn with_gateway_handler(mut self, kind: TransactionKind, handler: GatewayHandler) -> Self {
        self.gateway_handlers.insert(kind, handler);
        self
    }

    fn merge(mut self, other: Self) -> Self {
        self.routes = self.routes.merge(other.routes);
        self.error_codes.extend(other.error_codes);
        self.jobs.extend(other.jobs);
        self.gateway_handlers.extend(other.gateway_handlers);
        self
    }
}

pub(crate) fn describe_application() -> Feature {
    let features = [
        crate::account::describe_feature(),
        crate::agent::describe_feature(),
        crate::auth::describe_feature(),
        crate::borrower::describe_feature(),
        crate::chat::describe_feature(),
        crate::checkout::describe_feature(),
        crate::credit_line::describe_feature(),
        crate::disbursement::describe_feature(),
        crate::flexi::describe_feature(),
        crate::gateway::describe_feature(),
        crate::health::describe_feature(),
        crate::idempotency::describe_feature(),
        crate::kyc::describe_feature(),
        crate::legal::describe_feature(),
        crate::live::describe_feature(),
        crate::loan::describe_feature(),
        crate::notification::describe_feature(),
        crate::payment::describe_feature(),
        crate::payout_account::describe_feature(),
        crate::photo::describe_feature(),
        crate::privacy::describe_feature(),
        crate::profile::describe_feature(),
        crate::purchase::describe_feature(),
        crate::quote::describe_feature(),
        crate::rewards::describe_feature(),
        crate::servicing::describe_feature(),
        crate::store::describe_feature(),
        crate::wallet::describe_feature(),
    ];
    let base = Feature::default().with_error_codes(crate::http::errors::ERROR_CODES);
    features.into_iter().fold(base, Feature::merge)
}
