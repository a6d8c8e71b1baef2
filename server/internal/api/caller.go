package api

import (
	"bytes"
	"context"
	"net/http"
	"net/netip"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v2"

	"yardlight/server/internal/authorization"
	"yardlight/server/internal/problem"
)

// ipv6SubnetBits is the prefix within which one subscriber can choose any address.
const ipv6SubnetBits = 64

type callerKey struct{}

// getCaller returns the caller in the handler of an operation that requires a bearer token.
func getCaller(ctx context.Context) authorization.Caller {
	return ctx.Value(callerKey{}).(authorization.Caller)
}

// authenticateRequest checks the bearer token and the write limit, unless the operation is public.
func (h *handlers) authenticateRequest(ctx huma.Context) (huma.Context, error) {
	if len(ctx.Operation().Security) == 0 {
		return ctx, nil
	}
	scheme, token, _ := strings.Cut(ctx.Header(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, bearerScheme) {
		return nil, problem.New(problem.Unauthenticated)
	}
	caller, err := h.Auth.Authenticate(ctx.Context(), token)
	if err != nil {
		return nil, err
	}
	if ctx.Operation().Method != http.MethodGet {
		if err := h.WriteLimiter.Consume(caller.UserID); err != nil {
			return nil, err
		}
	}
	return huma.WithValue(ctx, callerKey{}, caller), nil
}

// clientIPBodyInput is the input of an operation that has a rate limit per IP address.
type clientIPBodyInput[T any] struct {
	Body T

	clientIP string
}

// Resolve implements huma.Resolver.
func (input *clientIPBodyInput[T]) Resolve(ctx huma.Context) []error {
	address := getClientAddress(humafiber.UnwrapV2(ctx)).Unmap()
	if address.Is6() {
		address = netip.PrefixFrom(address, ipv6SubnetBits).Masked().Addr()
	}
	input.clientIP = address.String()
	return nil
}

// getClientAddress reads the last entry of X-Forwarded-For, which the trusted proxy wrote.
// Fiber's Ctx.IP reads the first, which the client can choose.
func getClientAddress(c *fiber.Ctx) netip.Addr {
	if c.IsProxyTrusted() {
		entries := string(bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(",")))
		lastEntry := entries[strings.LastIndex(entries, ",")+1:]
		if address, err := netip.ParseAddr(strings.TrimSpace(lastEntry)); err == nil {
			return address
		}
	}
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	return address
}
