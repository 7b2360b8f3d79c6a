//! SQLite options that have no pragma.

use std::{ffi::c_int, ptr, sync::Once};

use libsqlite3_sys::{
    SQLITE_CONFIG_MEMSTATUS, SQLITE_DBCONFIG_ENABLE_QPSG, sqlite3_config, sqlite3_db_config,
};
use sea_orm::sqlx::{self, SqliteConnection};

/// With memory statistics, every allocation of every connection takes one global mutex.
/// Must be called before the process opens its first connection.
pub fn disable_memory_statistics() {
    static ONCE: Once = Once::new();
    ONCE.call_once(|| {
        // SAFETY: the option takes one int, and no other thread uses SQLite before the first connection.
        unsafe { sqlite3_config(SQLITE_CONFIG_MEMSTATUS, 0) };
    });
}

/// Makes query plans independent of bound values. SQLite otherwise compiles a cached statement again
/// on each execution if it has a bound `LIMIT`, as every `Select::one` has.
pub async fn enable_stable_query_plans(connection: &mut SqliteConnection) -> sqlx::Result<()> {
    let mut lock = connection.lock_handle().await?;
    let handle = lock.as_raw_handle().as_ptr();
    // SAFETY: `lock` gives exclusive use of `handle`. The option takes an int and an optional int pointer.
    unsafe {
        sqlite3_db_config(
            handle,
            SQLITE_DBCONFIG_ENABLE_QPSG,
            1,
            ptr::null_mut::<c_int>(),
        )
    };
    Ok(())
}
