//! Disbursed loans for tests that are not about origination.

use gaan_dev::borrowers::TestBorrower;
use gaan_server::{
    borrower::BorrowerTransaction,
    domain::{
        loan::{Loan, Product},
        money::Money,
        policy::CASH_BASE_RATE,
        pricing::{Grade, PricingInput, calculate_quote},
        rate::Rate,
    },
    loan::open_loan,
};
use uuid::Uuid;

use super::TestApp;

impl TestApp {
    /// ₱11,690 at 0% over 12 months, handed over now.
    pub async fn create_zero_interest_loan(&self, borrower: &TestBorrower) -> Uuid {
        self.create_loan(borrower, Product::Installment, 11_690, Rate::ZERO, 12)
            .await
    }

    /// ₱20,000 at 6.9% over 12 months, sent now.
    pub async fn create_cash_loan(&self, borrower: &TestBorrower) -> Uuid {
        self.create_loan(borrower, Product::Cash, 20_000, CASH_BASE_RATE, 12)
            .await
    }

    pub async fn create_loan(
        &self,
        borrower: &TestBorrower,
        product: Product,
        pesos: u32,
        base_rate: Rate,
        term_months: u32,
    ) -> Uuid {
        let principal = Money::from_pesos(pesos);
        let input = PricingInput {
            product,
            principal,
            term_months,
            base_rate,
            down_payment_rate: Rate::ZERO,
            tier: 1,
            grade: Grade::A,
        };
        let mut transaction = BorrowerTransaction::begin(&self.state, borrower.user_id)
            .await
            .unwrap();
        let pricing = calculate_quote(&input).unwrap();
        let mut loan = Loan::from_pricing(
            Uuid::now_v7(),
            product,
            &pricing,
            transaction.today(),
            transaction.now,
        );
        loan.disbursed_at = Some(transaction.now);
        open_loan(&mut transaction, &loan).await.unwrap();
        transaction.commit().await.unwrap();
        loan.id
    }
}
