//! The client's network address, which is used for in-memory rate limits and nothing else.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::{HeaderMap, request::Parts},
};
use ipnet::IpNet;

use crate::{error::ApiError, state::AppState};

/// One subscriber controls a whole IPv6 /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

/// Neither `Debug` nor `Display`, so it cannot be logged.
#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub struct ClientAddress(IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        let address = resolve_address(peer.ip(), &parts.headers, &state.config.trusted_proxies);
        Ok(Self(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).into(),
        }))
    }
}

/// Reads `X-Forwarded-For` from the right, and only the entries that a trusted proxy wrote.
fn resolve_address(peer: IpAddr, headers: &HeaderMap, trusted_proxies: &[IpNet]) -> IpAddr {
    let mut forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .rev()
        .flat_map(|value| value.as_bytes().rsplit(|&byte| byte == b','))
        .map_while(|entry| str::from_utf8(entry).ok()?.trim().parse::<IpAddr>().ok());
    let mut address = peer.to_canonical();
    while trusted_proxies
        .iter()
        .any(|network| network.contains(&address))
        && let Some(forwarded_address) = forwarded_addresses.next()
    {
        address = forwarded_address.to_canonical();
    }
    address
}
