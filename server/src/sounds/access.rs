use uuid::Uuid;

use super::sound::CatalogSound;
use crate::entitlement::require_premium;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Returns the sound if the user can open it now.
pub async fn authorize_sound<'a>(
    state: &'a AppState,
    user_id: Uuid,
    sound_id: &str,
) -> ApiResult<&'a CatalogSound> {
    let sound = state
        .catalog
        .get_sound(sound_id)
        .ok_or(ApiError::NotFound)?;
    if sound.entry.premium {
        require_premium(&state.pool, user_id).await?;
    }
    Ok(sound)
}
