//! Resolves the staff ids in a response with one query.

use std::collections::HashMap;

use sea_orm::{ConnectionTrait, DbErr, EntityTrait, QuerySelect};
use uuid::Uuid;

use crate::{dto::staff::StaffSummary, entities::staff::staff_member};

pub struct StaffNames(HashMap<Uuid, String>);

impl StaffNames {
    pub async fn load(connection: &impl ConnectionTrait) -> Result<Self, DbErr> {
        let rows: Vec<(Uuid, String)> = staff_member::Entity::find()
            .select_only()
            .columns([staff_member::Column::Id, staff_member::Column::Name])
            .into_tuple()
            .all(connection)
            .await?;
        Ok(Self(rows.into_iter().collect()))
    }

    pub fn get_summary(&self, id: Uuid) -> StaffSummary {
        let name = self.0.get(&id).cloned().unwrap_or_default();
        StaffSummary { id, name }
    }
}
