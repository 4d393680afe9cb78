use std::net::{IpAddr, SocketAddr};

use axum::extract::{ConnectInfo, Request};

/// The client's address, as a request extension.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash)]
pub struct ClientAddress(pub IpAddr);

/// Each trusted proxy appends one entry to `X-Forwarded-For`. Entries before those are the client's
/// own text and are ignored.
pub(super) fn attach_client_address(mut request: Request, trusted_proxy_count: usize) -> Request {
    let forwarded_address = trusted_proxy_count
        .checked_sub(1)
        .and_then(|index_from_end| {
            let headers = request.headers().get_all("x-forwarded-for").iter();
            let mut entries = headers
                .filter_map(|value| value.to_str().ok())
                .flat_map(|value| value.split(','));
            entries.nth_back(index_from_end)?.trim().parse().ok()
        });
    let peer_address = request
        .extensions()
        .get::<ConnectInfo<SocketAddr>>()
        .map(|peer| peer.ip());
    if let Some(address) = forwarded_address.or(peer_address) {
        request.extensions_mut().insert(ClientAddress(address));
    }
    request
}

#[cfg(test)]
mod tests {
    use axum::body::Body;

    use super::*;

    fn resolve_address(trusted_proxy_count: usize) -> String {
        let request = Request::builder()
            .header("x-forwarded-for", "127.0.0.3, 127.0.0.2")
            .extension(ConnectInfo(SocketAddr::from(([127, 0, 0, 1], 80))));
        let request =
            attach_client_address(request.body(Body::empty()).unwrap(), trusted_proxy_count);
        request
            .extensions()
            .get::<ClientAddress>()
            .unwrap()
            .0
            .to_string()
    }

    #[test]
    fn ignores_forwarded_header_without_trusted_proxy() {
        assert_eq!(resolve_address(0), "127.0.0.1");
    }

    #[test]
    fn uses_entry_appended_by_trusted_proxy() {
        assert_eq!(resolve_address(1), "127.0.0.2");
    }
}
