// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"

	"yardlight/server/internal/mail"
)

// minJWTSecretBytes is the key size that RFC 7518 requires for HS256.
const minJWTSecretBytes = 32

// Config holds the settings of `server serve`.
type Config struct {
	ListenAddress  string   `env:"LISTEN_ADDRESS,notEmpty"`
	DatabasePath   string   `env:"DATABASE_PATH,notEmpty"`
	JWTSecret      string   `env:"JWT_SECRET,notEmpty"`
	PublicURL      string   `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SMTP           mail.SMTPConfig
}

// Load parses environment. Its error names each missing or invalid variable.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	// A ParseError names the struct field, not the variable.
	if parseErr, ok := errors.AsType[env.ParseError](err); ok && parseErr.Name == "Port" {
		return Config{}, errors.New("SMTP_PORT must be an integer")
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, validateConfig(config)
}

func validateConfig(config Config) error {
	var errs []error
	if len(config.JWTSecret) < minJWTSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes; generate one with `openssl rand -hex 32`", minJWTSecretBytes))
	}
	if !isBaseURL(config.PublicURL) {
		errs = append(errs, fmt.Errorf("PUBLIC_URL %q must be an http or https URL without a query or fragment", config.PublicURL))
	}
	if _, err := netmail.ParseAddress(config.SMTP.From); err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM %q must be an e-mail address: %w", config.SMTP.From, err))
	}
	for _, proxy := range config.TrustedProxies {
		_, addressErr := netip.ParseAddr(proxy)
		_, prefixErr := netip.ParsePrefix(proxy)
		if addressErr != nil && prefixErr != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES entry %q must be an IP address or a CIDR range", proxy))
		}
	}
	return errors.Join(errs...)
}

func isBaseURL(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") &&
		parsed.Host != "" && !strings.ContainsAny(text, "?#")
}
