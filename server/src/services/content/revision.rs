use sea_orm::{
    ActiveValue::Set,
    ConnectionTrait, DbErr, EntityTrait,
    sea_query::{Expr, ExprTrait, OnConflict},
};

use crate::entities::content::public_revision::{ActiveModel, Column, Entity};

const ROW_ID: i32 = 1;

pub async fn get_public_revision(connection: &impl ConnectionTrait) -> Result<i64, DbErr> {
    let row = Entity::find_by_id(ROW_ID).one(connection).await?;
    Ok(row.map_or(0, |row| row.revision))
}

/// Makes a running server discard its cached public responses once `transaction` commits.
pub async fn increment_public_revision(transaction: &impl ConnectionTrait) -> Result<(), DbErr> {
    let first_revision = ActiveModel {
        id: Set(ROW_ID),
        revision: Set(1),
    };
    let increment = OnConflict::column(Column::Id)
        .value(Column::Revision, Expr::col(Column::Revision).add(1))
        .to_owned();
    Entity::insert(first_revision)
        .on_conflict(increment)
        .exec_without_returning(transaction)
        .await?;
    Ok(())
}
