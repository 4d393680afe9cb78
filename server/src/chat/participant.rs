use uuid::Uuid;

use crate::{
    AppState,
    http::Borrower,
    live::{Audience, Topic},
};

/// A user acting in the thread of `borrower_id`: that borrower, or an agent.
#[derive(Clone, Copy)]
pub struct Participant {
    pub user_id: Uuid,
    pub borrower_id: Uuid,
}

impl Participant {
    pub fn is_agent(self) -> bool {
        self.user_id != self.borrower_id
    }

    pub(super) fn get_peer_audience(self) -> Audience {
        if self.is_agent() {
            Audience::Borrower(self.borrower_id)
        } else {
            Audience::Agents
        }
    }

    /// Reaches both sides, because the sender can have other devices.
    pub(super) fn publish_thread_change(self, state: &AppState) {
        for audience in [Audience::Borrower(self.borrower_id), Audience::Agents] {
            let id = Some(self.borrower_id);
            state.live.publish_event(audience, Topic::Chat, id);
        }
    }
}

impl From<Borrower> for Participant {
    fn from(Borrower { user_id, .. }: Borrower) -> Self {
        Self {
            user_id,
            borrower_id: user_id,
        }
    }
}
