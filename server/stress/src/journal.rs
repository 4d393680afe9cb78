//! What the clients were told: counts per operation, and the ids in successful responses.

use std::{
    collections::{BTreeMap, HashSet},
    sync::Mutex,
};

use uuid::Uuid;

/// A row that only a client's request creates.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Resource {
    Payment,
    Loan,
    CreditPurchase,
    Withdrawal,
}

#[derive(Default)]
struct OperationCounts {
    accepted_count: u64,
    /// By error code.
    refused_counts: BTreeMap<String, u64>,
}

impl OperationCounts {
    fn count_refused(&self) -> u64 {
        self.refused_counts.values().sum()
    }
}

#[derive(Default)]
pub struct Journal {
    operations: Mutex<BTreeMap<&'static str, OperationCounts>>,
    /// Faults and outcomes that are not requests.
    events: Mutex<BTreeMap<&'static str, u64>>,
    acknowledged_ids: Mutex<BTreeMap<Resource, HashSet<Uuid>>>,
}

impl Journal {
    pub fn record_operation(&self, name: &'static str, error_code: Option<&str>) {
        let mut operations = self.operations.lock().unwrap();
        let counts = operations.entry(name).or_default();
        match error_code {
            None => counts.accepted_count += 1,
            Some(code) => *counts.refused_counts.entry(code.to_owned()).or_default() += 1,
        }
    }

    pub fn record_event(&self, name: &'static str) {
        *self.events.lock().unwrap().entry(name).or_default() += 1;
    }

    pub fn record_acknowledged_id(&self, resource: Resource, id: Uuid) {
        self.acknowledged_ids
            .lock()
            .unwrap()
            .entry(resource)
            .or_default()
            .insert(id);
    }

    pub fn list_acknowledged_ids(&self, resource: Resource) -> HashSet<Uuid> {
        self.acknowledged_ids
            .lock()
            .unwrap()
            .get(&resource)
            .cloned()
            .unwrap_or_default()
    }

    pub fn count_operations(&self) -> u64 {
        let operations = self.operations.lock().unwrap();
        operations
            .values()
            .map(|counts| counts.accepted_count + counts.count_refused())
            .sum()
    }

    pub fn print_counts(&self) {
        println!("\n{:<32}{:>9}{:>9}", "operation", "accepted", "refused");
        for (name, counts) in self.operations.lock().unwrap().iter() {
            let reasons: Vec<_> = counts
                .refused_counts
                .iter()
                .map(|(code, count)| format!("{code} {count}"))
                .collect();
            println!(
                "{name:<32}{:>9}{:>9}  {}",
                counts.accepted_count,
                counts.count_refused(),
                reasons.join(", ")
            );
        }
        println!("{:<32}{:>18}\n", "total", self.count_operations());
        for (name, count) in self.events.lock().unwrap().iter() {
            println!("{name:<32}{count:>9}");
        }
    }
}
