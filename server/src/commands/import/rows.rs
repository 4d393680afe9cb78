//! Turns table rows into stores and deals, and collects every error.

use std::collections::HashMap;

use anyhow::{Context, ensure};
use chrono::NaiveDate;

use super::{
    cells::{
        parse_amount, parse_boolean, parse_category, parse_checkout_url, parse_date,
        parse_down_payment, parse_institution, parse_monthly_rate, parse_name, parse_terms,
    },
    table::{Column, TableRow, read_table},
};
use crate::{
    payout_account::{Institution, PayoutAccountInput},
    store::{DealInput, StoreInput},
};

pub struct ImportRow {
    pub row_number: usize,
    pub store: StoreInput,
    pub deal: DealInput,
}

pub fn parse_rows(text: &str, today: NaiveDate) -> anyhow::Result<Vec<ImportRow>> {
    let mut errors = Vec::new();
    let mut rows = Vec::new();
    for table_row in read_table(text)? {
        let mut reader = RowReader {
            row: &table_row,
            errors: &mut errors,
        };
        if let (Some(store), Some(deal)) = (reader.read_store(), reader.read_deal(today)) {
            rows.push(ImportRow {
                row_number: table_row.row_number,
                store,
                deal,
            });
        }
    }
    errors.extend(find_conflicts(&rows));
    ensure!(errors.is_empty(), "{}", errors.join("\n"));
    ensure!(!rows.is_empty(), "the file has no row below its header");
    Ok(rows)
}

struct RowReader<'a> {
    row: &'a TableRow,
    errors: &'a mut Vec<String>,
}

impl RowReader<'_> {
    fn read_cell<T>(
        &mut self,
        column: Column,
        parse: impl FnOnce(&str) -> anyhow::Result<T>,
    ) -> Option<T> {
        let result = parse(&self.row.cells[column as usize]);
        result
            .map_err(|error| {
                self.errors
                    .push(format!("row {}, {column}: {error:#}", self.row.row_number))
            })
            .ok()
    }

    fn read_store(&mut self) -> Option<StoreInput> {
        if self.row.has_extra_cells {
            self.errors.push(format!(
                "row {} has more cells than the header",
                self.row.row_number
            ));
        }
        let name = self.read_cell(Column::Store, parse_name);
        let category = self.read_cell(Column::Category, parse_category);
        let is_in_store = self.read_cell(Column::InStore, parse_boolean);
        let checkout_url = self.read_cell(Column::CheckoutUrl, |text| {
            ensure!(
                !text.is_empty() || is_in_store != Some(false),
                "is required when in_store is no"
            );
            parse_checkout_url(text)
        });
        let account_name = self.read_cell(Column::PayoutAccountName, parse_name);
        let institution = self.read_cell(Column::PayoutInstitution, parse_institution)?;
        let account_number = self.read_cell(Column::PayoutAccountNumber, |text| {
            parse_account_number(institution, text)
        });
        Some(StoreInput {
            name: name?,
            category: category?,
            is_in_store: is_in_store?,
            checkout_url: checkout_url?,
            payout_institution: institution.as_str().to_owned(),
            payout_account_name: account_name?,
            payout_account_number: account_number?,
        })
    }

    fn read_deal(&mut self, today: NaiveDate) -> Option<DealInput> {
        let monthly_rate = self.read_cell(Column::MonthlyRate, parse_monthly_rate);
        let down_payment_rate = self.read_cell(Column::DownPayment, parse_down_payment);
        let terms = self.read_cell(Column::Terms, parse_terms);
        let min_amount = self.read_cell(Column::MinAmount, parse_amount);
        let max_amount = self.read_cell(Column::MaxAmount, |text| {
            let amount = parse_amount(text)?;
            ensure!(Some(amount) >= min_amount, "{amount} is below min_amount");
            Ok(amount)
        });
        let valid_until = self.read_cell(Column::ValidUntil, parse_date);
        if valid_until.is_some_and(|date| date < today) {
            println!(
                "Row {}: valid_until has passed, so the deal is not offered.",
                self.row.row_number
            );
        }
        Some(DealInput {
            monthly_rate: monthly_rate?,
            down_payment_rate: down_payment_rate?,
            terms: terms?,
            min_amount: min_amount?,
            max_amount: max_amount?,
            valid_until: valid_until?,
        })
    }
}

fn parse_account_number(institution: Institution, text: &str) -> anyhow::Result<String> {
    let input = PayoutAccountInput {
        institution,
        account_number: text.to_owned(),
    };
    let account = input.validate().ok().with_context(|| {
        format!(
            "is not an account number at {}; format the column as text to keep every digit",
            institution.get_name()
        )
    })?;
    Ok(account.account_number)
}

/// Rows that would overwrite each other.
fn find_conflicts(rows: &[ImportRow]) -> Vec<String> {
    let (mut first_store_rows, mut first_deal_rows) = (HashMap::new(), HashMap::new());
    let mut errors = Vec::new();
    for row @ ImportRow {
        row_number,
        store,
        deal,
    } in rows
    {
        let store_key = store.name.to_lowercase();
        let first = *first_store_rows.entry(store_key.clone()).or_insert(row);
        if first.store
            != (StoreInput {
                name: first.store.name.clone(),
                ..store.clone()
            })
        {
            errors.push(format!(
                "row {row_number}: the details of {} differ from row {}",
                store.name, first.row_number
            ));
        }
        let deal_key = (
            store_key,
            deal.monthly_rate,
            deal.down_payment_rate,
            deal.min_amount,
            deal.max_amount,
        );
        if let Some(first_number) = first_deal_rows.insert(deal_key, row_number) {
            errors.push(format!(
                "row {row_number} repeats the store, rates and amounts of row {first_number}"
            ));
        }
    }
    errors
}
