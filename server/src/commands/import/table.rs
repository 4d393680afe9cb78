//! Finds the header and the data rows of a file that a spreadsheet saved.

use anyhow::{bail, ensure};
use csv::{ReaderBuilder, StringRecord, Trim};
use strum::{Display, EnumCount, VariantArray};

use super::cells::normalize_label;

#[derive(Clone, Copy, Display, EnumCount, VariantArray)]
#[strum(serialize_all = "snake_case")]
pub enum Column {
    Store,
    Category,
    InStore,
    CheckoutUrl,
    PayoutInstitution,
    PayoutAccountName,
    PayoutAccountNumber,
    MonthlyRate,
    DownPayment,
    Terms,
    MinAmount,
    MaxAmount,
    ValidUntil,
}

pub struct TableRow {
    /// The line on which the row starts.
    pub row_number: usize,
    /// In `Column` order.
    pub cells: [String; Column::COUNT],
    /// A cell beyond the header means that an unquoted separator shifted the row.
    pub has_extra_cells: bool,
}

/// Skips titles above the header, empty rows, repeated headers and unknown columns.
pub fn read_table(text: &str) -> anyhow::Result<Vec<TableRow>> {
    // With one kind of line end, the reader's line numbers match an editor's.
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    // A spreadsheet's separator follows the computer's region.
    for delimiter in [b',', b';', b'\t'] {
        let mut builder = ReaderBuilder::new();
        builder
            .delimiter(delimiter)
            .has_headers(false)
            .flexible(true)
            .trim(Trim::All);
        let records: Vec<_> = builder
            .from_reader(text.as_bytes())
            .records()
            .collect::<Result<_, _>>()?;
        let Some(header_index) = records.iter().position(is_header) else {
            continue;
        };
        let header = &records[header_index];
        let column_indexes = locate_columns(header)?;
        let data_records = records[header_index + 1..]
            .iter()
            .filter(|record| *record != header && !record.iter().all(str::is_empty));
        return Ok(data_records
            .map(|record| TableRow {
                row_number: get_line_number(&text, record),
                cells: std::array::from_fn(|column| {
                    let cell = record.get(column_indexes[column]).unwrap_or_default();
                    cell.split_whitespace().collect::<Vec<_>>().join(" ")
                }),
                has_extra_cells: record
                    .iter()
                    .skip(header.len())
                    .any(|cell| !cell.is_empty()),
            })
            .collect());
    }
    bail!(
        "no row is a header with the columns {}",
        join_names(Column::VARIANTS.iter())
    )
}

/// The reader's position precedes the blank lines that it skipped.
fn get_line_number(text: &str, record: &StringRecord) -> usize {
    record.position().map_or(0, |position| {
        let rest = &text.as_bytes()[position.byte() as usize..];
        position.line() as usize + rest.iter().take_while(|&&byte| byte == b'\n').count()
    })
}

fn find_indexes(header: &StringRecord, column: Column) -> Vec<usize> {
    let label = normalize_label(&column.to_string());
    header
        .iter()
        .enumerate()
        .filter(|(_, cell)| normalize_label(cell) == label)
        .map(|(index, _)| index)
        .collect()
}

fn is_header(record: &StringRecord) -> bool {
    Column::VARIANTS
        .iter()
        .filter(|&&column| !find_indexes(record, column).is_empty())
        .count()
        > 1
}

fn locate_columns(header: &StringRecord) -> anyhow::Result<Vec<usize>> {
    let invalid_columns = Column::VARIANTS
        .iter()
        .filter(|&&column| find_indexes(header, column).len() != 1);
    let invalid_names = join_names(invalid_columns);
    ensure!(
        invalid_names.is_empty(),
        "the header must have each of these columns exactly once: {invalid_names}"
    );
    Ok(Column::VARIANTS
        .iter()
        .flat_map(|&column| find_indexes(header, column))
        .collect())
}

fn join_names<'a>(columns: impl Iterator<Item = &'a Column>) -> String {
    columns
        .map(Column::to_string)
        .collect::<Vec<_>>()
        .join(", ")
}
