//! Atomic writes of any number of counts.
//!
//! SQLite has one writer, and a transaction of a million rows would block tip-offs for seconds.
//! A revision's rows are therefore inserted in short transactions and stay invisible until a last
//! one sets `is_committed`. The next writer deletes the rows of an interrupted revision.

use std::{fs::File, time::Instant};

use sea_orm::{
    ActiveModelTrait,
    ActiveValue::{NotSet, Set},
    ColumnTrait, Condition, ConnectionTrait, DatabaseTransaction, DbBackend, DbErr, EntityTrait,
    IntoActiveModel, QueryFilter, QuerySelect, QueryTrait, Statement, Value,
    sea_query::{Expr, ExprTrait, OnConflict, Query},
};

use super::{catalog::Catalog, dataset::Count, plan::Plan};
use crate::{
    entities::stats::{crime_count, stat_category, stat_region, stat_revision},
    error::{ApiError, ApiResult},
    services::staff::audit::{AuditEvent, record_audit_entry},
    state::AppState,
};

const ROWS_PER_STATEMENT: usize = 500;
const ROWS_PER_TRANSACTION: usize = 20_000;
const REGIONS_PER_PRUNE: usize = 10;
/// After a transaction the write lock stays free for the time that it was held, divided by this.
/// Another process only polls for the lock, and would not get it between adjacent transactions.
const PAUSE_DIVISOR: u32 = 3;

/// Excludes every other writer of statistics, in this process or another.
pub struct RevisionWriter<'a> {
    state: &'a AppState,
    /// The operating system releases the lock when the file is closed or the process is killed.
    _lock_file: File,
}

impl<'a> RevisionWriter<'a> {
    /// Waits for the lock, then deletes what an interrupted writer left.
    pub async fn acquire(state: &'a AppState) -> ApiResult<Self> {
        let options = state
            .database
            .writer
            .get_sqlite_connection_pool()
            .connect_options();
        let path = options.get_filename().with_added_extension("import-lock");
        let lock_file = tokio::task::spawn_blocking(move || {
            // A lock needs no write access, so a file that another user created serves too.
            let file = File::open(&path).or_else(|_| File::create(&path))?;
            file.lock().map(|()| file)
        })
        .await
        .map_err(ApiError::internal)?
        .map_err(|error| ApiError::unavailable(format!("cannot take the import lock: {error}")))?;
        let writer = Self {
            state,
            _lock_file: lock_file,
        };

        let reader = &state.database.reader;
        let unpruned =
            stat_revision::Entity::find().filter(stat_revision::Column::IsPruned.eq(false));
        if unpruned.one(reader).await?.is_some() {
            let regions = stat_region::Entity::find().all(reader).await?;
            writer
                .prune_regions(regions.iter().map(|region| region.id).collect())
                .await?;
        }
        Ok(writer)
    }

    /// `plan` must have been made after this writer was acquired.
    pub async fn save_plan(
        self,
        plan: Plan,
        audit_event: AuditEvent,
        report_progress: impl Fn(f32),
    ) -> ApiResult<()> {
        let revision = stat_revision::ActiveModel {
            id: NotSet,
            source: Set(plan.publication.source),
            published_at: Set(plan.publication.published_at),
            is_committed: Set(false),
            is_pruned: Set(false),
        };
        let revision = revision.insert(&self.state.database.writer).await?;
        self.insert_catalog(&plan.catalog).await?;

        let total_count = plan.published_counts.len() + plan.sums.len();
        let mut written_count = 0;
        for (counts, is_sum) in [(&plan.sums, true), (&plan.published_counts, false)] {
            for batch in counts.chunks(ROWS_PER_TRANSACTION) {
                let statements = batch
                    .chunks(ROWS_PER_STATEMENT)
                    .map(|rows| build_insert(rows, &plan.catalog, revision.id, is_sum))
                    .collect();
                self.execute_batch(statements).await?;
                written_count += batch.len();
                report_progress(written_count as f32 / total_count as f32);
            }
        }

        let transaction = self.state.database.begin_write().await?;
        update_provinces(&transaction, &plan.catalog.updated_regions).await?;
        let mut revision = revision.into_active_model();
        revision.is_committed = Set(true);
        revision.update(&transaction).await?;
        record_audit_entry(&transaction, audit_event).await?;
        self.state.public_cache.commit_write(transaction).await?;

        // The revision is committed, so a failure here is not the caller's; the next writer retries.
        if let Err(error) = self
            .prune_regions(plan.replaced_region_ids.into_iter().collect())
            .await
        {
            tracing::warn!("cannot delete replaced counts: {error}");
        }
        Ok(())
    }

    async fn insert_catalog(&self, catalog: &Catalog) -> Result<(), DbErr> {
        let regions = catalog.new_regions.chunks(ROWS_PER_STATEMENT).map(|rows| {
            let rows = rows.iter().cloned().map(stat_region::ActiveModel::from);
            stat_region::Entity::insert_many(rows).build(DbBackend::Sqlite)
        });
        let categories = catalog
            .new_categories
            .chunks(ROWS_PER_STATEMENT)
            .map(|rows| {
                let rows = rows.iter().cloned().map(stat_category::ActiveModel::from);
                stat_category::Entity::insert_many(rows).build(DbBackend::Sqlite)
            });
        let statements = regions.chain(categories).collect();
        self.execute_batch(statements).await
    }

    /// Deletes uncommitted and replaced counts, and then the regions that have none left.
    async fn prune_regions(&self, region_ids: Vec<i64>) -> Result<(), DbErr> {
        for region_ids in region_ids.chunks(REGIONS_PER_PRUNE) {
            self.execute_batch(vec![
                build_count_prune(region_ids),
                build_region_prune(region_ids),
            ])
            .await?;
        }
        stat_revision::Entity::update_many()
            .col_expr(stat_revision::Column::IsPruned, Expr::value(true))
            .filter(stat_revision::Column::IsPruned.eq(false))
            .exec(&self.state.database.writer)
            .await?;
        Ok(())
    }

    async fn execute_batch(&self, statements: Vec<Statement>) -> Result<(), DbErr> {
        let transaction = self.state.database.begin_write().await?;
        let start_time = Instant::now();
        for statement in statements {
            transaction.execute_raw(statement).await?;
        }
        transaction.commit().await?;
        tokio::time::sleep(start_time.elapsed() / PAUSE_DIVISOR).await;
        Ok(())
    }
}

async fn update_provinces(
    transaction: &DatabaseTransaction,
    regions: &[stat_region::Model],
) -> Result<(), DbErr> {
    for rows in regions.chunks(ROWS_PER_STATEMENT) {
        let mut on_conflict = OnConflict::column(stat_region::Column::Id);
        on_conflict.update_column(stat_region::Column::Province);
        stat_region::Entity::insert_many(rows.iter().cloned().map(stat_region::ActiveModel::from))
            .on_conflict(on_conflict)
            .exec_without_returning(transaction)
            .await?;
    }
    Ok(())
}

/// Raw SQL on the bulk path, which saves building an expression tree for each of millions of values.
fn build_insert(counts: &[Count], catalog: &Catalog, revision_id: i64, is_sum: bool) -> Statement {
    let sql = format!(
        "INSERT INTO crime_count (region_id, category_id, period, revision_id, value, is_sum) VALUES {}",
        vec!["(?,?,?,?,?,?)"; counts.len()].join(",")
    );
    let values = counts.iter().flat_map(|count| -> [Value; 6] {
        [
            catalog.region_ids[count.key.region_index as usize].into(),
            catalog.category_ids[usize::from(count.key.category_index)].into(),
            count.key.period.0.into(),
            revision_id.into(),
            count.value.into(),
            is_sum.into(),
        ]
    });
    Statement::from_sql_and_values(DbBackend::Sqlite, sql, values)
}

fn build_count_prune(region_ids: &[i64]) -> Statement {
    use crime_count::Column::{CategoryId, Period, RegionId, RevisionId};

    let committed_ids = stat_revision::Entity::find()
        .select_only()
        .column(stat_revision::Column::Id)
        .filter(stat_revision::Column::IsCommitted.eq(true))
        .into_query();
    let mut newer_counts = Query::select();
    newer_counts
        .expr(1)
        .from_as(crime_count::Entity, "newer")
        .inner_join(
            stat_revision::Entity,
            stat_revision::Column::Id
                .into_expr()
                .equals(("newer", RevisionId)),
        )
        .and_where(stat_revision::Column::IsCommitted.eq(true))
        .and_where(Expr::col(("newer", RevisionId)).gt(RevisionId.into_expr()));
    for column in [RegionId, CategoryId, Period] {
        newer_counts.and_where(column.into_expr().equals(("newer", column)));
    }
    crime_count::Entity::delete_many()
        .filter(RegionId.is_in(region_ids.iter().copied()))
        .filter(
            Condition::any()
                .add(RevisionId.not_in_subquery(committed_ids))
                .add(Expr::exists(newer_counts)),
        )
        .build(DbBackend::Sqlite)
}

fn build_region_prune(region_ids: &[i64]) -> Statement {
    let region_id = stat_region::Column::Id.as_column_ref();
    let counts = crime_count::Entity::find()
        .filter(crime_count::Column::RegionId.into_expr().equals(region_id));
    stat_region::Entity::delete_many()
        .filter(stat_region::Column::Id.is_in(region_ids.iter().copied()))
        .filter(Expr::exists(counts.into_query()).not())
        .build(DbBackend::Sqlite)
}
